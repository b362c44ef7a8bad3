// UNBUILT

export function RankScreen(): null {
  return null;
}
