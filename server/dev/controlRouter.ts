import express, { Router } from 'express';
import * as v from 'valibot';
import type { Dependencies } from '../src/dependencies.ts';
import type { LocalInbox } from './localInbox.ts';

const AccountRequest = v.object({ email: v.string() });
const GrantRequest = v.object({ ...AccountRequest.entries, expiresAt: v.string() });

/** Endpoints under `/dev` for the preview's control panel and the end-to-end tests. */
export function createControlRouter({ database }: Dependencies, inbox: LocalInbox): Router {
  const findUserId = async (email: string): Promise<string> =>
    (await database.users.findOne({ where: { email }, rejectOnEmpty: true })).id;

  return Router()
    .use(express.json())
    .get('/inbox', (request, response) => {
      const { to } = request.query;
      response.json(inbox.messages.filter(message => !to || message.to === to).slice(0, 5));
    })
    .post('/grant-pro', async (request, response) => {
      const { email, expiresAt } = v.parse(GrantRequest, request.body);
      await database.entitlements.upsert({
        userId: await findUserId(email),
        plan: 'annual',
        expiresAt: new Date(expiresAt),
      });
      response.status(204).end();
    })
    .post('/expire-sessions', async (request, response) => {
      const { email } = v.parse(AccountRequest, request.body);
      await database.sessions.destroy({ where: { userId: await findUserId(email) } });
      response.status(204).end();
    });
}
