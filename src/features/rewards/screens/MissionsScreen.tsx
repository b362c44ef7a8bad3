// UNBUILT

export function MissionsScreen(): null {
  return null;
}
