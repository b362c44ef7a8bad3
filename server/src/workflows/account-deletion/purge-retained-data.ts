// UNBUILT
export function purgeRetainedData(): Promise<void> {
  return Promise.resolve();
}
