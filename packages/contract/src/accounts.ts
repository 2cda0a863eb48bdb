import { z } from 'zod';
import { recordSchemas, type Club, type Member } from './records.ts';
import { INVITE_CODE_LENGTH, ROLES, SHORTEST_PASSWORD, TEXT_LIMITS, type Role } from './terms.ts';
import { emailSchema, idSchema, nameSchema, textSchema } from './values.ts';

const secret = textSchema(TEXT_LIMITS.password);

export const linkRequestSchema = z.object({
  email: emailSchema,
  /** Added to the mailed link. A malformed code is dropped, so that it cannot block signing in. */
  invite_code: z
    .string()
    .length(INVITE_CODE_LENGTH)
    .regex(/^[A-Za-z0-9]+$/)
    .optional()
    .catch(undefined),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export interface LinkResponse {
  expires_in_minutes: number;
}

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

export const invitePreviewRequestSchema = joinRequestSchema.pick({ code: true });

export interface InvitePreview {
  club_name: string;
  roles: Role[];
  /** The name on the existing record that the invite is for; null if joining creates a record. */
  member_name: string | null;
  /** Set if the caller is already an active member of the club, whatever the invite's state. */
  membership?: Membership;
}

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

/** The response to `GET /me`. */
export interface Profile {
  user: User;
  /** Active memberships only. */
  memberships: Membership[];
  /** The clubs that retired this user. Absent from a profile that an older app stored. */
  former_clubs?: Pick<Club, 'id' | 'name'>[];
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
