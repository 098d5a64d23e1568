export interface PurchaseResult {
  productId: string;
  purchased: boolean;
  /** Set when the user backed out, as opposed to the store refusing. */
  cancelled?: boolean;
}

/** The store that sells the one-time unlock. A call that cannot reach the store rejects. */
export interface PurchaseService {
  isAvailable(): Promise<boolean>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
}
