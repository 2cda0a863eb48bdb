import type { Member } from '@yawstring/contract';

type HasRoles = Pick<Member, 'roles'>;

export const isHead = (member: HasRoles): boolean => member.roles.includes('head');

/** The head role passes as an instructor role. */
export const instructs = (member: HasRoles): boolean =>
  isHead(member) || member.roles.includes('instructor');

export const isStudent = (member: HasRoles): boolean => member.roles.includes('student');

export const isActiveStudent = (member: Member): boolean => member.active && isStudent(member);
