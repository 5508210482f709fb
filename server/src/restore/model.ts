import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** One restore from a backup. It lost the users created after `newestUserCreatedAt`, up to `restoredAt`. */
export interface RestoreRow extends Model<InferAttributes<RestoreRow>> {
  restoredAt: Date;
  /** The Unix epoch if the backup has no user. */
  newestUserCreatedAt: Date;
}

export function defineRestoreModel(sequelize: Sequelize): ModelStatic<RestoreRow> {
  return sequelize.define<RestoreRow>('restore', {
    restoredAt: { type: DataTypes.DATE, primaryKey: true },
    newestUserCreatedAt: DataTypes.DATE,
  });
}
