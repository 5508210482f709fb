import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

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
