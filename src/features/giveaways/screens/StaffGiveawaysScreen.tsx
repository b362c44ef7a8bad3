// UNBUILT

export function StaffGiveawaysScreen(): null {
  return null;
}
