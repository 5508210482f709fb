import * as v from 'valibot';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';

const getHealth = defineEndpoint({
  operationId: 'getHealth',
  summary: 'Report whether the server can reach its database',
  method: 'get',
  path: '/health',
  access: 'probe',
  result: v.object({ status: v.literal('ok') }),
  async handle(_input, { database }) {
    await database.sequelize.authenticate();
    return { status: 'ok' as const };
  },
});

export const healthResource: Resource = { endpoints: [getHealth], schemas: {} };
