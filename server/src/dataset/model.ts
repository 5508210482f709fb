import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';
import type { DatasetManifest } from './manifest.ts';

export interface DatasetFileRow extends Model<InferAttributes<DatasetFileRow>> {
  hash: string;
  /** Text, because JSONB reorders keys, which would change the hash. */
  json: string;
}

/** The newest row of a format is the served dataset. */
export interface DatasetReleaseRow extends Model<
  InferAttributes<DatasetReleaseRow>,
  InferCreationAttributes<DatasetReleaseRow>
> {
  id: CreationOptional<number>;
  format: number;
  /** Where the statistics came from; a rates import keeps the origin of the release before it. */
  origin: 'bundle' | 'operator';
  /** The version of the directory that the statistics came from, before newer rates were merged in. */
  sourceVersion: string;
  manifest: DatasetManifest;
}

export interface DatasetModels {
  datasetFiles: ModelStatic<DatasetFileRow>;
  datasetReleases: ModelStatic<DatasetReleaseRow>;
}

export function defineDatasetModels(sequelize: Sequelize): DatasetModels {
  return {
    datasetFiles: sequelize.define<DatasetFileRow>('datasetFile', {
      hash: { type: DataTypes.TEXT, primaryKey: true },
      json: DataTypes.TEXT,
    }),
    datasetReleases: sequelize.define<DatasetReleaseRow>('datasetRelease', {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      format: DataTypes.INTEGER,
      origin: DataTypes.TEXT,
      sourceVersion: DataTypes.TEXT,
      manifest: DataTypes.JSONB,
    }),
  };
}
