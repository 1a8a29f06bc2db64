export function ConnectionBanner(): null {
  return null;
}
