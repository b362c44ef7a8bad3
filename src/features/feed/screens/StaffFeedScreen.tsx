// UNBUILT

export function StaffFeedScreen(): null {
  return null;
}
