import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { NoAccessState } from '../components/ReadStates';
import { Screen } from '../components/Screen';
import { DataAgeProvider } from '../hooks/useDataAge';
import { useSession } from '../hooks/useSession';
import { type Audience, isInAudience } from './feature';

interface ScreenBoundaryProps {
  audience: Audience;
  children: ReactNode;
}

/** Surrounds every screen: checks its role and module, and contains its rendering errors. */
export function ScreenBoundary({ audience, children }: ScreenBoundaryProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  if (!isInAudience(session, audience)) {
    const isModuleDisabled = isInAudience(session, { roles: audience.roles });
    return (
      <Screen title="Not available">
        <NoAccessState
          message={isModuleDisabled ? 'Your institution has turned this off.' : undefined}
        />
      </Screen>
    );
  }
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      <DataAgeProvider>{children}</DataAgeProvider>
    </ErrorBoundary>
  );
}
