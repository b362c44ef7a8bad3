// UNBUILT
export function seedPoints(): Promise<void> {
  return Promise.resolve();
}
