// UNBUILT
export function createFakeWidgetService(): object {
  return {};
}
