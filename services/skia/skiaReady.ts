/** Skia is part of the app on phones. */
export async function skiaReady(): Promise<void> {}
