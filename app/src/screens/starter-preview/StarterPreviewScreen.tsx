export function StarterPreviewScreen(): null {
  return null;
}
