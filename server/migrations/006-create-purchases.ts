import { DataTypes } from 'sequelize';
import type { MigrationStep } from '../src/database/migrations.ts';

export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.createTable(
    'purchases',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      user_id: {
        type: DataTypes.UUID,
        allowNull: false,
        references: { model: 'users' },
        onDelete: 'CASCADE',
      },
      expires_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.addIndex('purchases', ['user_id'], { transaction });
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.dropTable('purchases', { transaction });
};
