export function VotersScreen(): null {
  return null;
}
