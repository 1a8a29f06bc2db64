export function RunResultSheet(): null {
  return null;
}
