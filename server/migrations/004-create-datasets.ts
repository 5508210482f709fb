import { DataTypes } from 'sequelize';
import type { MigrationStep } from '../src/database/migrations.ts';

export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.createTable(
    'dataset_files',
    {
      hash: { type: DataTypes.TEXT, primaryKey: true },
      json: { type: DataTypes.TEXT, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.createTable(
    'dataset_releases',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      format: { type: DataTypes.INTEGER, allowNull: false },
      origin: { type: DataTypes.TEXT, allowNull: false },
      source_version: { type: DataTypes.TEXT, allowNull: false },
      manifest: { type: DataTypes.JSONB, allowNull: false },
    },
    { transaction },
  );
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.dropTable('dataset_releases', { transaction });
  await queryInterface.dropTable('dataset_files', { transaction });
};
