import { DataTypes } from 'sequelize';
import type { MigrationStep } from '../src/database/migrations.ts';

export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.createTable(
    'entitlements',
    {
      user_id: {
        type: DataTypes.UUID,
        primaryKey: true,
        references: { model: 'users' },
        onDelete: 'CASCADE',
      },
      plan: { type: DataTypes.TEXT },
      expires_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.dropTable('entitlements', { transaction });
};
