import { compact } from 'es-toolkit';

import type { Membership, Role } from './types';

export function getRollNumberKey(rollNumber: string | null): string | null {
  return rollNumber && `rollNumber ${rollNumber}`;
}

export function getEmailKey(role: Role, email: string | null): string | null {
  return email && `${role} ${email}`;
}

/** The values that identify a member. No two members of an institution share one, even if removed. */
export function getMemberKeys({
  role,
  email,
  rollNumber,
}: Pick<Membership, 'role' | 'email' | 'rollNumber'>): string[] {
  return compact([getRollNumberKey(rollNumber), getEmailKey(role, email)]);
}
