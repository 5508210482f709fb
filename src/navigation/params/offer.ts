export interface OfferParams {
  CostOfLiving: undefined;
  /** Edits `offerId`, or adds an offer; `isCurrentJob` prefills the new one from the profile. */
  OfferForm: { offerId?: string; isCurrentJob?: boolean } | undefined;
  /** In the order of selection, which decides the offers that a free user sees. */
  OfferComparison: { offerIds: string[] };
}
