import { z } from 'zod';
import { recordSchemas, type Club, type Member } from './records.ts';
import { ROLES, SHORTEST_PASSWORD, TEXT_LIMITS, type Role } from './terms.ts';
import { emailSchema, idSchema, nameSchema, textSchema } from './values.ts';

const secret = textSchema(TEXT_LIMITS.password);

export const linkRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.union([
  z.object({ token: secret }),
  z.object({ email: emailSchema, code: secret }),
]);
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const signInRequestSchema = z.object({ email: emailSchema, password: secret });

export const passwordRequestSchema = z.object({
  password: secret.min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters`),
});

export const newClubRequestSchema = recordSchemas.clubs
  .pick({ name: true, airfield_icao: true, lat: true, lon: true })
  .extend({ display_name: nameSchema });
export type NewClubRequest = z.infer<typeof newClubRequestSchema>;

export const inviteRequestSchema = z.object({
  /** Null invites a licensed pilot, who holds no role. */
  role: z.enum(ROLES).nullable(),
  /** Hands this member's record, with its roles, to whoever joins. */
  member_id: idSchema.nullish(),
  /** Also mails the invite to this address. */
  email: emailSchema.nullish(),
});
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const joinRequestSchema = z.object({ code: secret, display_name: nameSchema });
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export interface User {
  id: string;
  email: string;
  has_password: boolean;
}

export interface SignedIn {
  token: string;
  user: User;
}

export interface Membership {
  club: Club;
  member: Member;
}

/** The answer to `GET /me`. Retired memberships are left out. */
export interface Profile {
  user: User;
  memberships: Membership[];
}

export interface Invite {
  code: string;
  role: Role | null;
  member_id: string | null;
  email: string | null;
  expires_at: string;
  /** The member who joined with it. */
  used_by: string | null;
}
