import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { eraseAccount } from './eraseAccount.ts';

const deleteAccount = defineEndpoint({
  operationId: 'deleteAccount',
  summary: 'Erase the account and all of its records, and revoke its tokens',
  method: 'delete',
  path: '/account',
  access: 'user',
  handle: ({ caller }, dependencies) => eraseAccount(caller.userId, dependencies),
});

export const accountResource: Resource = { endpoints: [deleteAccount], schemas: {} };
