export function ModeEditor(): null {
  return null;
}
