export function AddListScreen(): null {
  return null;
}
