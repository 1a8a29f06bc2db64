export function StripEditor(): null {
  return null;
}
