import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as yup from 'yup';

import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';
import { useSubmitForm } from './useSubmitForm';

const DISCARD_TITLE = 'Discard your changes?';
const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function ListScreen() {
  return null;
}

function ReasonScreen() {
  const form = useSubmitForm<{ reason: string }>({
    schema: yup.object({ reason: yup.string() }),
    defaultValues: { reason: '' },
    onSubmit: async () => ({ isOk: true, result: null }),
    onSuccess: () => navigationRef.goBack(),
  });
  return (
    <FormScreen title="Leave" form={form} submitLabel="Save">
      <TextField control={form.control} name="reason" label="Reason" />
    </FormScreen>
  );
}

async function editReason() {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Fever'));
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

beforeEach(async () => {
  renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={ReasonScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByLabelText('Reason');
});

test('leaves an unedited form without asking', async () => {
  await pressButton('Back');
  expect(getRouteName()).toBe('List');
});

test('keeps the typed text after "Keep editing"', async () => {
  await editReason();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Fever');
});

test('leaves an edited form after "Discard"', async () => {
  await editReason();
  await pressButton('Back');
  await pressButton('Discard');
  expect(getRouteName()).toBe('List');
});

test("asks when iOS's back swipe is cancelled by the guard", async () => {
  await editReason();
  const swipeEvent = { nativeEvent: { dismissCount: 1 } };
  fireEvent(screen.getByLabelText('Reason'), 'nativeDismissCancelled', swipeEvent);
  expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('leaves a saved form without asking', async () => {
  await editReason();
  await pressButton('Save');
  await waitFor(() => expect(getRouteName()).toBe('List'));
});
