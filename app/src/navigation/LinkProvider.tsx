import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices } from '../hooks/useServices';
import { type AppLink, parseLinkUrl } from './links';

const PendingLinkContext = createContext<AppLink | null>(null);
const OpenLinkContext = createContext<((link: AppLink | null) => void) | null>(null);

/** Holds a link through sign-in and a change of membership, until the navigator can open it. */
export function LinkProvider({ children }: { children: ReactNode }): ReactElement {
  const { links } = useServices();
  const [pendingLink, setPendingLink] = useState<AppLink | null>(null);

  useEffect(() => {
    const openUrl = (url: string | null): void => {
      const link = url === null ? null : parseLinkUrl(url);
      if (link) setPendingLink(link);
    };
    void links.getInitialUrl().then(openUrl);
    return links.subscribe(openUrl);
  }, [links]);

  return (
    <OpenLinkContext value={setPendingLink}>
      <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>
    </OpenLinkContext>
  );
}

export function usePendingLink(): AppLink | null {
  return use(PendingLinkContext);
}

/** The returned function opens a link, in its membership; null drops the pending link. */
export function useOpenLink(): (link: AppLink | null) => void {
  return useRequiredContext(OpenLinkContext, 'OpenLinkContext');
}
