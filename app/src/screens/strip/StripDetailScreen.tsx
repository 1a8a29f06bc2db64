export function StripDetailScreen(): null {
  return null;
}
