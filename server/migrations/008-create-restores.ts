import { DataTypes } from 'sequelize';
import type { MigrationStep } from '../src/database/migrations.ts';

export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.createTable(
    'restores',
    {
      restored_at: { type: DataTypes.DATE, primaryKey: true },
      newest_user_created_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.dropTable('restores', { transaction });
};
