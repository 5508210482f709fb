import type { Script } from '../../api/generated';

export interface NegotiationParams {
  /** A saved plan has the id of its estimate, so this opens it even after that estimate is deleted. */
  Guidance: { estimateId: string };
  ScriptForm: { estimateId?: string; offerId?: string };
  /** `draft` is saved under `scriptId` when the user asks. */
  Script: { scriptId: string; draft?: Script };
}
