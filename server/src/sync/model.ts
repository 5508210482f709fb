import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface RecordRow extends Model<InferAttributes<RecordRow>> {
  userId: string;
  type: string;
  id: string;
  /** Null in a tombstone. */
  data: Record<string, unknown> | null;
  updatedAt: Date;
  revision: number;
}

export function defineRecordModel(sequelize: Sequelize): ModelStatic<RecordRow> {
  return sequelize.define<RecordRow>('record', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    type: { type: DataTypes.TEXT, primaryKey: true },
    id: { type: DataTypes.TEXT, primaryKey: true },
    data: DataTypes.JSONB,
    updatedAt: DataTypes.DATE,
    revision: DataTypes.INTEGER,
  });
}
