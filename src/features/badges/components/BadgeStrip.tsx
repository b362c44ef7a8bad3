// UNBUILT

export function BadgeStrip(_props: { userId: string }): null {
  return null;
}
