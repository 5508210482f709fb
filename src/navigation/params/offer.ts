export interface OfferParams {
  CostOfLiving: undefined;
}
