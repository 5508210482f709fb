import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';
import type { DraftKind } from './aiClient.ts';

/** Holds neither the facts nor the draft. */
export interface AiRequestRow extends Model<InferAttributes<AiRequestRow>> {
  userId: string;
  id: string;
  kind: DraftKind;
  /** `status` and `error` describe the latest attempt. */
  status: 'pending' | 'done' | 'failed';
  error: string | null;
  factsHash: string;
  /** Identifies the HTTP request that holds the reservation. */
  attemptId: string;
  /** A row with one or more deliveries counts once against the quota. */
  deliveryCount: number;
  /** `YYYY-MM-DD` in the profile's time zone at reservation. A later zone change does not move it. */
  localDate: string;
  /** When a reservation that is still pending expires. */
  expiresAt: Date;
}

export interface AiModels {
  aiRequests: ModelStatic<AiRequestRow>;
}

export function defineAiModels(sequelize: Sequelize): AiModels {
  const aiRequests = sequelize.define<AiRequestRow>('aiRequest', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    id: { type: DataTypes.TEXT, primaryKey: true },
    kind: DataTypes.TEXT,
    status: DataTypes.TEXT,
    error: DataTypes.TEXT,
    factsHash: DataTypes.TEXT,
    attemptId: DataTypes.UUID,
    deliveryCount: DataTypes.INTEGER,
    localDate: DataTypes.DATEONLY,
    expiresAt: DataTypes.DATE,
  });
  return { aiRequests };
}
