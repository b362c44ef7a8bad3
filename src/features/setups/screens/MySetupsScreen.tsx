// UNBUILT

export function MySetupsScreen(): null {
  return null;
}
