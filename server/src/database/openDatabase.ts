import { Sequelize } from 'sequelize';
import { defineUserModel } from '../account/model.ts';
import { defineAiModels, type AiModels } from '../ai/model.ts';
import { defineSessionModel, defineSignInCodeModel } from '../auth/models.ts';
import { defineDatasetModels, type DatasetModels } from '../dataset/model.ts';
import { defineEntitlementModels, type EntitlementModels } from '../entitlement/model.ts';
import { defineRestoreModel } from '../restore/model.ts';
import { defineRecordModel } from '../sync/model.ts';

export interface Database extends AiModels, DatasetModels, EntitlementModels {
  sequelize: Sequelize;
  users: ReturnType<typeof defineUserModel>;
  signInCodes: ReturnType<typeof defineSignInCodeModel>;
  sessions: ReturnType<typeof defineSessionModel>;
  records: ReturnType<typeof defineRecordModel>;
  restores: ReturnType<typeof defineRestoreModel>;
}

export async function connectToDatabase(databaseUrl: string): Promise<Sequelize> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, acquire: 10_000 },
    define: { underscored: true, timestamps: false },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    throw new Error(
      `Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to its address. ${String(error)}`,
      {
        cause: error,
      },
    );
  }
  return sequelize;
}

export async function openDatabase(databaseUrl: string): Promise<Database> {
  const sequelize = await connectToDatabase(databaseUrl);
  return {
    sequelize,
    users: defineUserModel(sequelize),
    signInCodes: defineSignInCodeModel(sequelize),
    sessions: defineSessionModel(sequelize),
    records: defineRecordModel(sequelize),
    restores: defineRestoreModel(sequelize),
    ...defineEntitlementModels(sequelize),
    ...defineDatasetModels(sequelize),
    ...defineAiModels(sequelize),
  };
}
