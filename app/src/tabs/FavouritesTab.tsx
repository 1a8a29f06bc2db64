export function FavouritesTab(): null {
  return null;
}
