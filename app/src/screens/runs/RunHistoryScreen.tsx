export function RunHistoryScreen(): null {
  return null;
}
