export function ActivityScreen(): null {
  return null;
}
