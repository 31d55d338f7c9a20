import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import type { Session } from '../hooks/useSession';
import { ScreenBoundary } from './ScreenBoundary';

const MODULE_MESSAGE = 'Your institution has turned this off.';

async function renderFeeOffice(role: Session['role'], isModuleEnabled: boolean) {
  renderWithProviders(
    <NavigationContainer>
      <ScreenBoundary audience={{ roles: ['admin'], moduleName: 'fees' }}>
        <Text>Fee office</Text>
      </ScreenBoundary>
    </NavigationContainer>,
    { session: { role, isModuleEnabled: () => isModuleEnabled } },
  );
  await screen.findByText(/Fee office|Not available/);
}

test('shows the screen to its role', async () => {
  await renderFeeOffice('admin', true);
  expect(screen.getByText('Fee office')).toBeOnTheScreen();
});

test('does not mount the screen for another role', async () => {
  await renderFeeOffice('student', true);
  expect(screen.queryByText('Fee office')).toBeNull();
  expect(screen.queryByText(MODULE_MESSAGE)).toBeNull();
});

test('says so when the module is disabled', async () => {
  await renderFeeOffice('admin', false);
  expect(screen.getByText(MODULE_MESSAGE)).toBeOnTheScreen();
});
