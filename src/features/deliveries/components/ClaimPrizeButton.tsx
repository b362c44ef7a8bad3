// UNBUILT

export function ClaimPrizeButton(_props: { sourceId: string }): null {
  return null;
}
