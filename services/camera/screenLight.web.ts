/** A page cannot set the brightness, so the light ground is all it has. */
export function brightenScreen(): () => void {
  return () => {};
}
