export interface NegotiationParams {
  Guidance: { estimateId: string };
}
