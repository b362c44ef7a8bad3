// UNBUILT

export function StreakReminderSync(): null {
  return null;
}
