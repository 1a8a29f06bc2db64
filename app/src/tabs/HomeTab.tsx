export function HomeTab(): null {
  return null;
}
