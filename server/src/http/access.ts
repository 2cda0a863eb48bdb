import { idSchema } from '@yawstring/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import {
  identifyCaller,
  requireStanding,
  type Caller,
  type ClubCaller,
  type Standing,
} from '../application/callers.ts';
import type { Services } from '../application/ports.ts';

/** A standing is one in the club that the route's `:clubId` names. */
type Access = 'anyone' | 'account' | Standing;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to anyone. */
    caller: Caller;
    /** Set on routes that ask for a standing. */
    clubCaller: ClubCaller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const openTo = (access: Access) => ({ access });

/** Each route names who may call it, and the caller is checked before any body is read. */
export function guardRoutes(api: FastifyInstance, services: Services): void {
  api.decorateRequest('caller');
  api.decorateRequest('clubCaller');
  api.addHook('onRoute', ({ config, url }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it`);
  });
  api.addHook('onRequest', async (request) => {
    const { access = 'head' } = request.routeOptions.config;
    if (access === 'anyone') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const { clubId } = request.params as { clubId?: string };
    request.caller = await identifyCaller(
      services,
      token,
      clubId && idSchema.safeParse(clubId).data,
    );
    if (access !== 'account') request.clubCaller = requireStanding(request.caller, access);
  });
}
