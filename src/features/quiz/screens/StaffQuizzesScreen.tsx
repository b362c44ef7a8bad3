// UNBUILT

export function StaffQuizzesScreen(): null {
  return null;
}
