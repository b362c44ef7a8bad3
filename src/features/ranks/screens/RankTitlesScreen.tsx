// UNBUILT

export function RankTitlesScreen(): null {
  return null;
}
