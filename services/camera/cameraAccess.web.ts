/** The browser asks as the stream opens, and a refusal arrives as its error. */
export const ALLOWED_UNASKED = true;

export async function cameraAllowed(): Promise<boolean> {
  return true;
}

/** Only a full-screen page may lock its orientation. */
export function holdOrientation(): () => void {
  return () => {};
}
