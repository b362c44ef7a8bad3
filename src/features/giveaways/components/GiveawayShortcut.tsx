// UNBUILT

export function GiveawayShortcut(): null {
  return null;
}
