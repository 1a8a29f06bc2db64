export function ModesTab(): null {
  return null;
}
