import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';
import type { User } from '../auth/schemas.ts';

export interface UserRow extends Model<InferAttributes<UserRow>> {
  id: string;
  email: string;
  createdAt: Date;
}

export function defineUserModel(sequelize: Sequelize): ModelStatic<UserRow> {
  return sequelize.define<UserRow>('user', {
    id: { type: DataTypes.UUID, primaryKey: true },
    email: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
}

export function serializeUser({ id, email, createdAt }: UserRow): User {
  return { id, email, createdAt: createdAt.toISOString() };
}
