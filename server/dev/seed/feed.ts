// UNBUILT
export function seedFeed(): Promise<void> {
  return Promise.resolve();
}
