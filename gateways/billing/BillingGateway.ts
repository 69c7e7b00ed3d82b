/** `PENDING`: the store waits for an approval or a payment. `UNAVAILABLE`: no store answered. */
export type PurchaseOutcome = 'PURCHASED' | 'PENDING' | 'CANCELLED' | 'FAILED' | 'UNAVAILABLE';

/** `NOT_OWNED` is the store's own answer. A store that cannot be reached is `UNAVAILABLE`. */
export type RestoreOutcome = 'RESTORED' | 'NOT_OWNED' | 'UNAVAILABLE';

/** The one-time "remove ads" purchase. */
export interface BillingGateway {
  purchase(): Promise<PurchaseOutcome>;
  /** Asks the store account, which may show a sign-in prompt. */
  restore(): Promise<RestoreOutcome>;
  /** Reads this install's receipt without a prompt. False means only that there is no receipt. */
  isOwned(): Promise<boolean>;
}
