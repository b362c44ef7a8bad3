// UNBUILT
export function seedGifts(): Promise<void> {
  return Promise.resolve();
}
