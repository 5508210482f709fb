import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';
import type { Plan } from './schemas.ts';

/** A user without a row, or with an expired one, is on the free tier. */
export interface EntitlementRow extends Model<InferAttributes<EntitlementRow>> {
  userId: string;
  plan: Plan | null;
  expiresAt: Date;
}

export interface EntitlementModels {
  entitlements: ModelStatic<EntitlementRow>;
}

export function defineEntitlementModels(sequelize: Sequelize): EntitlementModels {
  const entitlements = sequelize.define<EntitlementRow>('entitlement', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    plan: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  });
  return { entitlements };
}
