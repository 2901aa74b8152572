/** A phone runs one copy of the app, so there is no one to share with. */
export async function claimJournal(): Promise<void> {}
