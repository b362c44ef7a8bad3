// UNBUILT

export function FeedScreen(): null {
  return null;
}
