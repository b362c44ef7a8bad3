// UNBUILT

export function MonthlyPrizeBanner(): null {
  return null;
}
