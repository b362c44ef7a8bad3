// UNBUILT

export function WalletHistoryScreen(): null {
  return null;
}
