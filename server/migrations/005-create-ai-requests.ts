import { DataTypes } from 'sequelize';
import type { MigrationStep } from '../src/database/migrations.ts';

export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.createTable(
    'ai_requests',
    {
      user_id: {
        type: DataTypes.UUID,
        primaryKey: true,
        references: { model: 'users' },
        onDelete: 'CASCADE',
      },
      id: { type: DataTypes.TEXT, primaryKey: true },
      kind: { type: DataTypes.TEXT, allowNull: false },
      status: { type: DataTypes.TEXT, allowNull: false },
      error: { type: DataTypes.TEXT },
      facts_hash: { type: DataTypes.TEXT, allowNull: false },
      attempt_id: { type: DataTypes.UUID, allowNull: false },
      delivery_count: { type: DataTypes.INTEGER, allowNull: false },
      local_date: { type: DataTypes.DATEONLY, allowNull: false },
      expires_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.addIndex('ai_requests', ['user_id', 'local_date'], { transaction });
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.dropTable('ai_requests', { transaction });
};
