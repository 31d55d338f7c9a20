import { getCalendarDate } from '@sopan/domain/dates';
import { findCurrentTerm } from '@sopan/domain/institution/terms';
import type { Institution, Term } from '@sopan/domain/institution/types';
import type { Membership, MembershipSummary, PersonReference } from '@sopan/domain/people/types';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { combineResults } from '../hooks/readResult';
import { useNow } from '../hooks/useNow';
import { useDocument, useQuery } from '../hooks/useRead';
import { type Session, SessionContext } from '../hooks/useSession';
import { StartupScreen } from '../screens/signIn/StartupScreen';
import type { SignedInUser } from '../services/auth';
import { describeInstitution, describeOwnMembership, describeTerms } from '../services/session';
import { dropRemovedMembership } from '../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../store/store';
import { ThemeProvider } from '../theme/ThemeProvider';

const CLOCK_INTERVAL_MS = 60_000;

interface SessionProviderProps {
  user: SignedInUser;
  memberships: MembershipSummary[];
  activeMembership: MembershipSummary;
  children: ReactNode;
}

interface LoadedSessionProps extends Omit<SessionProviderProps, 'activeMembership'> {
  institution: Institution;
  terms: Term[];
  membership: Membership;
}

function findStudent(
  membership: Membership,
  selectedChildId: string | null,
): PersonReference | null {
  if (membership.role === 'student') return { id: membership.id, name: membership.name };
  const children = membership.linkedStudents;
  return children.find(({ id }) => id === selectedChildId) ?? children[0] ?? null;
}

function LoadedSession({
  user,
  memberships,
  institution,
  terms,
  membership,
  children,
}: LoadedSessionProps): ReactElement {
  const selectedChildId = useAppSelector((state) => state.session.selectedChildId);
  const today = getCalendarDate(useNow(CLOCK_INTERVAL_MS), institution.timeZone);
  const session = useMemo<Session>(() => {
    const student = findStudent(membership, selectedChildId);
    return {
      user,
      memberships,
      role: membership.role,
      membership,
      membershipId: membership.id,
      institution,
      institutionId: institution.id,
      terms,
      currentTerm: findCurrentTerm(terms, today) ?? null,
      today,
      student,
      studentId: student?.id ?? null,
      isModuleEnabled: (moduleName) => institution.enabledModules.includes(moduleName),
    };
  }, [user, memberships, institution, terms, membership, selectedChildId, today]);
  return (
    <SessionContext value={session}>
      <ThemeProvider brandColor={institution.brandColor}>{children}</ThemeProvider>
    </SessionContext>
  );
}

/** Renders `children` once the membership, its institution and the terms are known. */
export function SessionProvider({
  activeMembership,
  ...props
}: SessionProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const result = combineResults({
    institution: useDocument(describeInstitution(activeMembership.institutionId)),
    terms: useQuery(describeTerms(activeMembership.institutionId)),
    membership: useDocument(describeOwnMembership(activeMembership)),
  });
  const isRemoved = result.status === 'noAccess' || result.status === 'missing';
  useEffect(() => {
    if (isRemoved) dispatch(dropRemovedMembership());
  }, [isRemoved, dispatch]);

  if (result.status !== 'ready') return <StartupScreen status={result.status} />;
  return <LoadedSession {...props} {...result.data} />;
}
