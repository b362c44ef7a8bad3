// UNBUILT

export function WalletAdjustmentScreen(): null {
  return null;
}
