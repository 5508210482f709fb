import type { Estimate } from '../../api/generated';

export interface EstimateParams {
  AboutData: undefined;
  EstimateForm: undefined;
  /** `estimate` is saved under `estimateId` when the user asks. */
  EstimateResult: { estimateId: string; estimate: Estimate };
}
