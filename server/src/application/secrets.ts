import { createHash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens and codes are stored only as this, so a copy of the database signs nobody in. */
export const fingerprint = (secret: string): Buffer => createHash('sha256').update(secret).digest();
