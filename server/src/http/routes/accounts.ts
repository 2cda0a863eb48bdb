import {
  linkRequestSchema,
  passwordRequestSchema,
  signInRequestSchema,
  verifyRequestSchema,
} from '@yawstring/contract';
import type { Services } from '../../application/ports.ts';
import {
  mailSignInLink,
  openProfile,
  setPassword,
  signInWithPassword,
  verifyLink,
} from '../../application/signIn.ts';
import { deleteSession } from '../../infrastructure/postgres/accounts.ts';
import { openTo, type Api } from '../access.ts';

export function accountRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/link',
    {
      config: openTo('anyone'),
      schema: { summary: 'Mail a sign-in link and code', body: linkRequestSchema },
    },
    async ({ body, ip }, reply) => reply.status(202).send(await mailSignInLink(services, body, ip)),
  );

  api.post(
    '/auth/verify',
    {
      config: openTo('anyone'),
      schema: { summary: 'Sign in with a mailed link or code', body: verifyRequestSchema },
    },
    ({ body, ip }) => verifyLink(services, body, ip),
  );

  api.post(
    '/auth/sign-in',
    {
      config: openTo('anyone'),
      schema: { summary: 'Sign in with a password', body: signInRequestSchema },
    },
    ({ body, ip }) => signInWithPassword(services, body, ip),
  );

  api.post(
    '/auth/sign-out',
    { config: openTo('account'), schema: { summary: 'Revoke this token' } },
    async ({ caller }, reply) => {
      await deleteSession(services.database, caller.tokenHash);
      return reply.status(204).send();
    },
  );

  api.get(
    '/me',
    {
      config: openTo('account'),
      schema: { summary: 'The account and its clubs; renews the token' },
    },
    ({ caller }) => openProfile(services, caller),
  );

  api.put(
    '/me/password',
    {
      config: openTo('account'),
      schema: {
        summary: 'Set the password and end the other sign-ins',
        body: passwordRequestSchema,
      },
    },
    async ({ caller, body }, reply) => {
      await setPassword(services, caller, body.password);
      return reply.status(204).send();
    },
  );
}
