// UNBUILT

export function MyDeliveriesScreen(): null {
  return null;
}
