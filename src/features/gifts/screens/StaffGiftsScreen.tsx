// UNBUILT

export function StaffGiftsScreen(): null {
  return null;
}
