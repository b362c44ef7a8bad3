// UNBUILT
export function seedGiveaways(): Promise<void> {
  return Promise.resolve();
}
