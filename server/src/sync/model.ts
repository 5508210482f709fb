import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';
import type { SyncRecord } from './schemas.ts';

export interface RecordRow extends Model<InferAttributes<RecordRow>> {
  userId: string;
  type: string;
  id: string;
  /** Null in a tombstone. */
  data: Record<string, unknown> | null;
  updatedAt: Date;
  revision: number;
  /** Computed by PostgreSQL. */
  sizeBytes: number;
}

export type RecordFields = Omit<InferAttributes<RecordRow>, 'userId' | 'sizeBytes'>;

export function defineRecordModel(sequelize: Sequelize): ModelStatic<RecordRow> {
  return sequelize.define<RecordRow>('record', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    type: { type: DataTypes.TEXT, primaryKey: true },
    id: { type: DataTypes.TEXT, primaryKey: true },
    data: DataTypes.JSONB,
    updatedAt: DataTypes.DATE,
    revision: DataTypes.INTEGER,
    sizeBytes: DataTypes.INTEGER,
  });
}

export function serializeRecord({ type, id, data, updatedAt, revision }: RecordFields): SyncRecord {
  return { type, id, data, updatedAt: updatedAt.toISOString(), revision };
}
