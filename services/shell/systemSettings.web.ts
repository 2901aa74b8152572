export async function openSystemSettings(): Promise<string | null> {
  return 'A page cannot open browser settings. Select the icon left of the address, allow the permission, then come back.';
}
