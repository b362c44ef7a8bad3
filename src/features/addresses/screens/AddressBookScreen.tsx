// UNBUILT

export function AddressBookScreen(): null {
  return null;
}
