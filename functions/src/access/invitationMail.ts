import type { Institution } from '@sopan/domain/institution/types';
import type { Role } from '@sopan/domain/people/types';

import type { Mail } from '../dependencies';

const ROLE_PHRASES: Record<Role, string> = {
  admin: 'an admin',
  faculty: 'a faculty member',
  student: 'a student',
  parent: 'a parent',
};

export function buildInvitationMail(
  institution: Institution,
  { name, email, role }: { name: string; email: string; role: Role },
): Mail {
  return {
    to: email,
    subject: `${institution.name} has invited you to Sopan`,
    text: [
      `Hello ${name},`,
      `${institution.name} has added you to Sopan as ${ROLE_PHRASES[role]}.`,
      `Open the Sopan app and sign in with ${email}. We will e-mail you a 6-digit code; there is no password.`,
    ].join('\n\n'),
  };
}
