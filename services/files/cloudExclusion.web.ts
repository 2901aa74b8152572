/** Browsers do not sync a site's files. */
export async function keepOutOfCloud(): Promise<void> {}
