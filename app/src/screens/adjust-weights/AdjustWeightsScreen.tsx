export function AdjustWeightsScreen(): null {
  return null;
}
