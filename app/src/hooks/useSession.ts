import type { CalendarDate } from '@sopan/domain/dates';
import type { Institution, ModuleName, Term } from '@sopan/domain/institution/types';
import type {
  Membership,
  MembershipSummary,
  PersonReference,
  Role,
} from '@sopan/domain/people/types';
import { createContext } from 'react';

import type { SignedInUser } from '../services/auth';
import { useRequiredContext } from './useRequiredContext';

export interface Session {
  user: SignedInUser;
  /** All of the user's active memberships, in every institution. */
  memberships: MembershipSummary[];
  role: Role;
  membership: Membership;
  membershipId: string;
  institution: Institution;
  institutionId: string;
  /** Newest first. */
  terms: Term[];
  currentTerm: Term | null;
  /** In the institution's time zone. */
  today: CalendarDate;
  /** A student's own membership, or a parent's selected child; null for staff. */
  student: PersonReference | null;
  studentId: string | null;
  isModuleEnabled: (moduleName: ModuleName) => boolean;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
