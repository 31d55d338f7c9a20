import { type ReactElement, type ReactNode, useEffect } from 'react';

import { DataAgeProvider } from '../hooks/useDataAge';
import { useQuery } from '../hooks/useRead';
import { ReadStoreProvider } from '../hooks/useReadStore';
import { MembershipScreen } from '../screens/signIn/MembershipScreen';
import { StartupScreen } from '../screens/signIn/StartupScreen';
import type { SignedInUser } from '../services/auth';
import { describeMembershipSummaries } from '../services/session';
import { dropRemovedMembership, selectMembership } from '../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../store/store';
import { AppNavigator, type NavigationRef } from './AppNavigator';
import { useFeatures } from './feature';
import { usePendingLink } from './LinkProvider';
import { SessionProvider } from './SessionProvider';
import { SignOutProvider } from './SignOutProvider';

interface SignedInRootProps {
  user: SignedInUser;
  navigationRef?: NavigationRef;
}

const NO_MEMBERSHIPS: never[] = [];

function MembershipGate({ user, navigationRef }: SignedInRootProps): ReactElement {
  const dispatch = useAppDispatch();
  const { activeMembership, wasMembershipRemoved } = useAppSelector((state) => state.session);
  const pendingLink = usePendingLink();
  const result = useQuery(describeMembershipSummaries(user.id));
  const memberships = result.data ?? NO_MEMBERSHIPS;

  const isActiveListed = memberships.some(({ id }) => id === activeMembership?.id);
  const isRemoved = activeMembership !== null && result.cachedAt === null && !isActiveListed;
  const impliedMembership =
    activeMembership || wasMembershipRemoved
      ? undefined
      : memberships.find(({ id }) => memberships.length === 1 || id === pendingLink?.membershipId);
  useEffect(() => {
    if (isRemoved) dispatch(dropRemovedMembership());
    if (impliedMembership) dispatch(selectMembership(impliedMembership));
  }, [isRemoved, impliedMembership, dispatch]);

  if (result.status !== 'ready' || impliedMembership)
    return <StartupScreen status={result.status} />;
  if (!activeMembership) return <MembershipScreen user={user} memberships={memberships} />;
  const scope = `${user.id}.${activeMembership.institutionId}.${activeMembership.id}`;
  return (
    <ReadStoreProvider key={scope} scope={scope}>
      <DataAgeProvider>
        <SessionProvider user={user} memberships={memberships} activeMembership={activeMembership}>
          <AppNavigator navigationRef={navigationRef} />
        </SessionProvider>
      </DataAgeProvider>
    </ReadStoreProvider>
  );
}

export function SignedInRoot({ user, navigationRef }: SignedInRootProps): ReactElement {
  const features = useFeatures();
  const content = features.reduce<ReactNode>(
    (children, { UserProvider }) =>
      UserProvider ? <UserProvider userId={user.id}>{children}</UserProvider> : children,
    <>
      <MembershipGate user={user} navigationRef={navigationRef} />
      {features.map(({ UserTask }, index) => UserTask && <UserTask key={index} userId={user.id} />)}
    </>,
  );
  return (
    <ReadStoreProvider scope={user.id}>
      <SignOutProvider>{content}</SignOutProvider>
    </ReadStoreProvider>
  );
}
