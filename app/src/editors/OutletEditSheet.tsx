export function OutletEditSheet(): null {
  return null;
}
