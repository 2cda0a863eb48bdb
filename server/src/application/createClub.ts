import { randomUUID } from 'node:crypto';
import timeZoneAt from '@photostructure/tz-lookup';
import type { Membership, NewClubRequest, User } from '@yawstring/contract';
import { clubDetailProblems, newClubRows, RowSet } from '@yawstring/domain';
import { commit } from '../infrastructure/postgres/commit.ts';
import { inTransaction } from '../infrastructure/postgres/database.ts';
import { insertLedger } from '../infrastructure/postgres/ledgers.ts';
import { spend } from './limits.ts';
import type { Services } from './ports.ts';
import { Refusal } from './refusal.ts';

export async function createClub(
  services: Services,
  founder: User,
  request: NewClubRequest,
): Promise<Membership> {
  const [problem] = clubDetailProblems(request);
  if (problem) throw new Refusal('invalid', problem.code, problem.message, problem);
  await spend(services, { key: `clubs by ${founder.id}`, times: 20, minutes: 24 * 60 });

  const { club, member, exercises } = newClubRows(request, {
    founder,
    timeZone: timeZoneAt(request.lat, request.lon),
    now: Date.now(),
    newId: randomUUID,
  });
  await inTransaction(services.database, async (sql) => {
    await commit(sql, await insertLedger(sql, club.id), {
      rows: new RowSet({ clubs: [club], members: [member], exercises }),
    });
  });
  return { club, member };
}
