// UNBUILT
export function closeDueMonths(): Promise<void> {
  return Promise.resolve();
}
