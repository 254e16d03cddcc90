export function RubricsScreen(): null {
  return null;
}
