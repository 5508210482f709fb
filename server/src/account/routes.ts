import { User } from '../auth/schemas.ts';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { eraseAccount } from './eraseAccount.ts';
import { serializeUser } from './model.ts';

const getAccount = defineEndpoint({
  operationId: 'getAccount',
  summary: 'Get the calling user',
  method: 'get',
  path: '/account',
  access: 'user',
  result: User,
  handle: async ({ caller }, { database }) =>
    serializeUser(await database.users.findByPk(caller.userId, { rejectOnEmpty: true })),
});

const deleteAccount = defineEndpoint({
  operationId: 'deleteAccount',
  summary: 'Erase the account and all of its records, and revoke its tokens',
  method: 'delete',
  path: '/account',
  access: 'user',
  handle: ({ caller }, dependencies) => eraseAccount(caller.userId, dependencies),
});

export const accountResource: Resource = { endpoints: [getAccount, deleteAccount], schemas: {} };
