// UNBUILT

export function StaffMonthlyPrizeScreen(): null {
  return null;
}
