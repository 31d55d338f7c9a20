import { fireEvent, screen } from '@testing-library/react-native';
import * as yup from 'yup';

import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { useExecuteCommand } from '../../hooks/useCommand';
import type { Failure } from '../../services/callables';
import { sendCommand } from '../../services/commands';
import { FormSheet } from './FormSheet';
import { AmountField } from './NumberField';
import { useSubmitForm } from './useSubmitForm';

jest.mock('../../services/commands');

const TIMEOUT: Failure = { kind: 'timeout', message: 'Too slow.' };

function AmountSheet() {
  const executeCommand = useExecuteCommand('resumeJob');
  const form = useSubmitForm<{ amountPaise: number }>({
    schema: yup.object({ amountPaise: yup.number().required('Enter an amount.') }),
    defaultValues: {},
    onSubmit: ({ amountPaise }) => executeCommand({ jobId: String(amountPaise) }),
  });
  return (
    <FormSheet title="Payment" form={form} submitLabel="Save" onClose={() => undefined}>
      <AmountField control={form.control} name="amountPaise" label="Amount" />
    </FormSheet>
  );
}

function renderSheet(failure: Failure = TIMEOUT) {
  jest.mocked(sendCommand).mockReset().mockResolvedValue({ isOk: false, failure });
  renderWithProviders(<AmountSheet />);
}

async function submitAmount(text: string, expectedMessage: string | RegExp) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  fireEvent.press(screen.getByRole('button', { name: /Save|Try again/ }));
  await screen.findByText(expectedMessage);
}

function getRequests() {
  return jest.mocked(sendCommand).mock.calls.map(([, request]) => request);
}

test('sends grouped rupees as paise', async () => {
  renderSheet();
  await submitAmount('1,00,000.50', TIMEOUT.message);
  expect(getRequests()[0]?.input).toEqual({ jobId: '10000050' });
});

test('does not send text that is no amount', async () => {
  renderSheet();
  await submitAmount('4,00', /Enter an amount like/);
  expect(getRequests()).toEqual([]);
});

test('keeps the typed value after a failure', async () => {
  renderSheet();
  await submitAmount('4000', TIMEOUT.message);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4000');
});

test('reuses the requestId only while the input is unchanged', async () => {
  renderSheet();
  for (const text of ['4000', '4000', '5000']) await submitAmount(text, TIMEOUT.message);
  expect(getRequests().map(({ requestId }) => requestId)).toEqual([
    'request1',
    'request1',
    'request2',
  ]);
});

test('shows a refusal beside the field that it names', async () => {
  renderSheet({ kind: 'refused', message: 'Too much.', fieldName: 'amountPaise' });
  await submitAmount('4000', 'Too much.');
  expect(screen.getByRole('alert')).toHaveTextContent('Too much.');
});

test('shows a refusal that names a field which is not on the form', async () => {
  renderSheet({ kind: 'refused', message: 'That due is gone.', fieldName: 'dueId' });
  await submitAmount('4000', 'That due is gone.');
  expect(screen.getByText('That due is gone.')).toBeOnTheScreen();
});
