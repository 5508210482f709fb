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
  /** Null when the operator granted Pro. */
  plan: Plan | null;
  expiresAt: Date;
}

/** Binds a store purchase to the account that claimed it. `expiresAt` is the latest period applied. */
export interface PurchaseRow extends Model<InferAttributes<PurchaseRow>> {
  id: string;
  userId: string;
  expiresAt: Date;
}

export interface EntitlementModels {
  purchases: ModelStatic<PurchaseRow>;
  entitlements: ModelStatic<EntitlementRow>;
}

export function defineEntitlementModels(sequelize: Sequelize): EntitlementModels {
  const entitlements = sequelize.define<EntitlementRow>('entitlement', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    plan: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  });
  const purchases = sequelize.define<PurchaseRow>('purchase', {
    id: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
  });
  return { entitlements, purchases };
}
