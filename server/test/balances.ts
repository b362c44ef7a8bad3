/** Reads a member's wallet and a gift's stock through the API. */
export async function getBalances(memberClient, giftId) {
  return {
    wallet: (await memberClient.get('/me')).body.walletBalance,
    stock: (await memberClient.get(`/gifts/${giftId}`)).body.stock,
  };
}
