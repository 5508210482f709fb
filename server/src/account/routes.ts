import { defineEndpoint, type Resource } from '../http/endpoint.ts';

const deleteAccount = defineEndpoint({
  operationId: 'deleteAccount',
  summary: 'Erase the account and all of its records, and revoke its tokens',
  method: 'delete',
  path: '/account',
  access: 'user',
  async handle({ caller }, { database }) {
    await database.users.destroy({ where: { id: caller.userId } });
  },
});

export const accountResource: Resource = { endpoints: [deleteAccount], schemas: {} };
