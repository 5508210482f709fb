import { DataTypes } from 'sequelize';
import type { MigrationStep } from '../src/database/migrations.ts';

export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.createTable(
    'records',
    {
      user_id: {
        type: DataTypes.UUID,
        primaryKey: true,
        references: { model: 'users' },
        onDelete: 'CASCADE',
      },
      type: { type: DataTypes.TEXT, primaryKey: true },
      id: { type: DataTypes.TEXT, primaryKey: true },
      data: { type: DataTypes.JSONB },
      updated_at: { type: DataTypes.DATE, allowNull: false },
      revision: { type: DataTypes.INTEGER, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.addIndex('records', ['user_id', 'revision'], { unique: true, transaction });
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.dropTable('records', { transaction });
};
