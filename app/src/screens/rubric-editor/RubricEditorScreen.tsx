export function RubricEditorScreen(): null {
  return null;
}
