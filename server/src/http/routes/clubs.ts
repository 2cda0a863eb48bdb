import {
  invitePreviewRequestSchema,
  inviteRequestSchema,
  joinRequestSchema,
  newClubRequestSchema,
} from '@yawstring/contract';
import { z } from 'zod';
import { createClub } from '../../application/createClub.ts';
import { createInvite, joinClub, previewInvite, revokeInvite } from '../../application/invites.ts';
import type { Services } from '../../application/ports.ts';
import { selectOpenInvites } from '../../infrastructure/postgres/invites.ts';
import { openTo, type Api } from '../access.ts';

export function clubRoutes(api: Api, services: Services): void {
  api.post(
    '/clubs',
    { config: openTo('account'), schema: { summary: 'Create a club', body: newClubRequestSchema } },
    ({ caller, body }) => createClub(services, caller.user, body),
  );

  api.post(
    '/clubs/join',
    {
      config: openTo('account'),
      schema: { summary: 'Join a club with an invite code', body: joinRequestSchema },
    },
    ({ caller, body, ip }) => joinClub(services, caller.user, body, ip),
  );

  api.post(
    '/clubs/join/preview',
    {
      config: openTo('account'),
      schema: {
        summary: 'The club and roles that an invite code is for',
        body: invitePreviewRequestSchema,
      },
    },
    ({ caller, body, ip }) => previewInvite(services, caller.user, body.code, ip),
  );

  api.post(
    '/clubs/:clubId/invites',
    {
      config: openTo('head'),
      schema: { summary: 'Make a single-use invite', body: inviteRequestSchema },
    },
    ({ clubCaller, body }) => createInvite(services, clubCaller, body),
  );

  api.get(
    '/clubs/:clubId/invites',
    { config: openTo('head'), schema: { summary: 'Invites not yet used' } },
    async ({ clubCaller }) => ({
      invites: await selectOpenInvites(services.database, clubCaller.member.club_id),
    }),
  );

  api.delete(
    '/clubs/:clubId/invites/:code',
    {
      config: openTo('head'),
      schema: {
        summary: 'Revoke an invite',
        params: z.object({ clubId: z.string(), code: joinRequestSchema.shape.code }),
      },
    },
    async ({ clubCaller, params }, reply) => {
      await revokeInvite(services, clubCaller.member.club_id, params.code);
      return reply.status(204).send();
    },
  );
}
