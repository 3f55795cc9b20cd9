const RECEIPT_PATTERN = /^fake:([!-~]{1,200}):(\d{1,14}):(\d{1,14})$/;

/** Returns a receipt in the format of the app's fake billing. The times are Unix milliseconds. */
export function createFakeReceipt({ subscriptionId, issuedAtMs, expiresAtMs }) {
  return `fake:${subscriptionId}:${issuedAtMs}:${expiresAtMs}`;
}

export const fakePurchaseVerifier = {
  async verifyReceipt(receipt) {
    const match = RECEIPT_PATTERN.exec(receipt);
    if (!match) return null;
    const [, subscriptionId, issuedAtMs, expiresAtMs] = match;
    return {
      subscriptionId,
      entitlement: 'pro',
      issuedAt: new Date(Number(issuedAtMs)),
      expiresAt: new Date(Number(expiresAtMs)),
    };
  },
};
