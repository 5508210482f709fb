import { DataTypes } from 'sequelize';
import type { MigrationStep } from '../src/database/migrations.ts';

export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.createTable(
    'users',
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      email: { type: DataTypes.TEXT, allowNull: false, unique: true },
      revision: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      created_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.createTable(
    'sign_in_codes',
    {
      email_hash: { type: DataTypes.TEXT, primaryKey: true },
      code_hash: { type: DataTypes.TEXT, allowNull: false },
      attempt_count: { type: DataTypes.INTEGER, allowNull: false },
      expires_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.createTable(
    'sessions',
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      user_id: {
        type: DataTypes.UUID,
        allowNull: false,
        references: { model: 'users' },
        onDelete: 'CASCADE',
      },
      token_hash: { type: DataTypes.TEXT, allowNull: false },
      previous_token_hash: { type: DataTypes.TEXT },
      expires_at: { type: DataTypes.DATE, allowNull: false },
    },
    { transaction },
  );
  await queryInterface.addIndex('sessions', ['user_id'], { transaction });
  // rate-limiter-flexible prescribes these columns and their order.
  await queryInterface.createTable(
    'rate_limits',
    {
      key: { type: DataTypes.STRING, primaryKey: true },
      points: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      expire: { type: DataTypes.BIGINT },
    },
    { transaction },
  );
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  for (const table of ['rate_limits', 'sessions', 'sign_in_codes', 'users']) {
    await queryInterface.dropTable(table, { transaction });
  }
};
