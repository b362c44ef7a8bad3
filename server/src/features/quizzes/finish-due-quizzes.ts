// UNBUILT
export function finishDueQuizzes(): Promise<void> {
  return Promise.resolve();
}
