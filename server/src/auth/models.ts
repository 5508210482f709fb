import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface SignInCodeRow extends Model<InferAttributes<SignInCodeRow>> {
  emailHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface SessionRow extends Model<InferAttributes<SessionRow>> {
  id: string;
  userId: string;
  tokenHash: string;
  previousTokenHash: string | null;
  expiresAt: Date;
}

export function defineSignInCodeModel(sequelize: Sequelize): ModelStatic<SignInCodeRow> {
  return sequelize.define<SignInCodeRow>('signInCode', {
    emailHash: { type: DataTypes.TEXT, primaryKey: true },
    codeHash: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
}

export function defineSessionModel(sequelize: Sequelize): ModelStatic<SessionRow> {
  return sequelize.define<SessionRow>('session', {
    id: { type: DataTypes.UUID, primaryKey: true },
    userId: DataTypes.UUID,
    tokenHash: DataTypes.TEXT,
    previousTokenHash: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  });
}
