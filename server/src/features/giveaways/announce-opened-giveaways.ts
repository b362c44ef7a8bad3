// UNBUILT
export function announceOpenedGiveaways(): Promise<void> {
  return Promise.resolve();
}
