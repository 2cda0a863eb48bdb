import type { Role } from '@yawstring/contract';
import { ROLES } from '@yawstring/contract/terms';

const ROLE_NAMES: Record<Role, string> = {
  student: 'Student',
  instructor: 'Instructor',
  head: 'Training head',
};

export const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));

export const rolesText = (roles: readonly Role[]): string =>
  ROLES.filter((role) => roles.includes(role))
    .reverse()
    .map((role) => ROLE_NAMES[role])
    .join(' · ') || 'Licensed pilot';

export const ROLE_OR_NONE_OPTIONS = [...ROLE_OPTIONS, { value: null, label: rolesText([]) }];
