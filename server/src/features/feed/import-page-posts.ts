// UNBUILT
export function importPagePosts(): Promise<void> {
  return Promise.resolve();
}
