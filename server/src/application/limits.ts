import { counted, MINUTE_MS } from '@yawstring/format';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from './ports.ts';
import { Refusal } from './refusal.ts';
import { fingerprint } from './secrets.ts';

export interface Limit {
  /** What is counted, and for whom. */
  key: string;
  times: number;
  minutes: number;
}

function counterFor({ database }: Services, { key, times, minutes }: Limit) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: times,
    duration: minutes * 60,
  });
  const hashedKey = fingerprint(key).toString('base64url');
  return { spend: () => limiter.consume(hashedKey), refund: () => limiter.reward(hashedKey) };
}

/** Counts one use against each limit. The counts are in PostgreSQL, so they hold across processes. */
export async function spend(services: Services, ...limits: Limit[]): Promise<void> {
  try {
    for (const limit of limits) await counterFor(services, limit).spend();
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const minutes = Math.ceil(error.msBeforeNext / MINUTE_MS);
    const wait =
      minutes > 90 ? counted(Math.ceil(minutes / 60), 'hour') : counted(minutes, 'minute');
    throw new Refusal('too_often', 'too_many_attempts', `Too many attempts. Try again in ${wait}.`);
  }
}

/** Counts the attempt only if it fails. It is paid for first, so parallel guesses gain nothing. */
export async function limitingFailures<Result>(
  services: Services,
  limits: Limit[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await spend(services, ...limits);
  const result = await attempt();
  await Promise.all(limits.map((limit) => counterFor(services, limit).refund()));
  return result;
}

/** Wide enough for a whole club behind the clubhouse router. List it last: a refused attempt then spares it. */
export const perNetworkAddress = (what: string, ip: string): Limit => ({
  key: `${what} from ${ip}`,
  times: 500,
  minutes: 15,
});
