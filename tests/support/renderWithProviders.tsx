import Ionicons from '@expo/vector-icons/Ionicons';
import { OverlayProvider } from '@sopan/app/src/components/OverlayProvider';
import { ReadStoreProvider } from '@sopan/app/src/hooks/useReadStore';
import { type AppServices, ServicesContext } from '@sopan/app/src/hooks/useServices';
import { type Session, SessionContext } from '@sopan/app/src/hooks/useSession';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

interface ProviderOptions {
  session?: Partial<Session>;
  services?: Partial<AppServices>;
}

// As `App` does; otherwise each icon loads the font after it mounts, outside `act`.
beforeAll(() => Ionicons.loadFont());

/** Renders one component without Firebase. Mock the service modules that it calls. */
export function renderWithProviders(element: ReactElement, options: ProviderOptions = {}): void {
  let uuidCount = 0;
  const services = {
    firebase: {},
    network: { isOnline: () => true, subscribe: () => () => undefined },
    playHaptic: () => undefined,
    createUuid: () => `request${(uuidCount += 1)}`,
    ...options.services,
  } as AppServices;
  const session = { institutionId: 'college', role: 'admin', ...options.session } as Session;

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <ReadStoreProvider scope="test">
            <OverlayProvider>{children}</OverlayProvider>
          </ReadStoreProvider>
        </SessionContext>
      </ServicesContext>
    );
  }
  render(element, { wrapper: Providers });
}
