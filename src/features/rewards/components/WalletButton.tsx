// UNBUILT

export function WalletButton(): null {
  return null;
}
