// UNBUILT

export function GiveawaysScreen(): null {
  return null;
}
