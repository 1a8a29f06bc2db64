export function AddStripScreen(): null {
  return null;
}
