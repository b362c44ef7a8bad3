// UNBUILT
export function seedSetups(): Promise<void> {
  return Promise.resolve();
}
