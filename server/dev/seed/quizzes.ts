// UNBUILT
export function seedQuizzes(): Promise<void> {
  return Promise.resolve();
}
