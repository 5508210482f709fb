import type { Estimate } from '../../api/generated';

export interface EstimateParams {
  EstimateForm: undefined;
  /** `estimate` is saved under `estimateId` when the user asks. */
  EstimateResult: { estimateId: string; estimate: Estimate };
}
