// UNBUILT

export function FeedShortcut(): null {
  return null;
}
