// UNBUILT

export function ShippingQueue(): null {
  return null;
}
