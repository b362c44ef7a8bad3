// UNBUILT
export function drawDueGiveaways(): Promise<void> {
  return Promise.resolve();
}
