import { type NavigationContainerRefWithCurrent, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '../components/OverlayProvider';
import { useSession } from '../hooks/useSession';
import { selectMembership } from '../store/sessionSlice';
import { useAppDispatch } from '../store/store';
import { useOpenLink, usePendingLink } from './LinkProvider';
import { findLinkMembership, findLinkTarget } from './links';
import type { RootStackParamList } from './types';

export function usePendingLinkNavigation(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  isNavigatorReady: boolean,
): void {
  const link = usePendingLink();
  const openLink = useOpenLink();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const { membership, memberships } = useSession();

  useEffect(() => {
    if (!link || !isNavigatorReady) return;
    const linkMembership = findLinkMembership(link, memberships, membership);
    if (linkMembership && linkMembership.id !== membership.id) {
      // The navigator of that membership opens the link.
      dispatch(selectMembership(linkMembership));
      return;
    }
    openLink(null);
    if (!linkMembership) return showToast("You don't have access to that link.", 'danger');
    if (link.path === null) return;
    const target = findLinkTarget(link.path);
    if (!target) return showToast("That link doesn't open anything in Sopan.", 'danger');
    navigationRef.dispatch(StackActions.push(target.routeName, target.params));
  }, [
    link,
    isNavigatorReady,
    membership,
    memberships,
    navigationRef,
    dispatch,
    openLink,
    showToast,
  ]);
}
