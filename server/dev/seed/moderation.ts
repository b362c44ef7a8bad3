// UNBUILT
export function seedModeration(): Promise<void> {
  return Promise.resolve();
}
