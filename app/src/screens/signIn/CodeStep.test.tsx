import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { requestCode, signInWithToken, verifyCode } from '../../services/auth';
import type { Failure } from '../../services/callables';
import { CodeStep } from './CodeStep';

jest.mock('../../services/auth');

const EMAIL = 'asha@college.test';
const SLOW_MESSAGE = 'This is taking longer than usual.';
const RESEND_LABEL = 'Send a new code';
const TIMEOUT: Failure = { kind: 'timeout', message: 'The server is taking too long.' };

async function enterCode() {
  await act(async () => fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456'));
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  [requestCode, signInWithToken, verifyCode].forEach((mock) => jest.mocked(mock).mockReset());
  renderWithProviders(<CodeStep email={EMAIL} onChangeEmail={() => undefined} />);
});

test('says that a slow server is slow only after five seconds', async () => {
  jest.mocked(verifyCode).mockReturnValue(new Promise(() => undefined));
  await enterCode();
  await advanceTime(4000);
  expect(screen.queryByText(SLOW_MESSAGE)).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText(SLOW_MESSAGE)).toBeOnTheScreen();
});

test('retries the same code after a timeout', async () => {
  jest.mocked(verifyCode).mockResolvedValue({ isOk: false, failure: TIMEOUT });
  await enterCode();
  await pressButton('Try again');
  const input = { email: EMAIL, code: '123456' };
  expect(jest.mocked(verifyCode).mock.calls.map(([, sent]) => sent)).toEqual([input, input]);
});

test('does not verify a used code again when only the sign-in failed', async () => {
  jest.mocked(verifyCode).mockResolvedValue({ isOk: true, result: { customToken: 'token' } });
  jest.mocked(signInWithToken).mockResolvedValue({ isOk: false, failure: TIMEOUT });
  await enterCode();
  await pressButton('Try again');
  expect(verifyCode).toHaveBeenCalledTimes(1);
  expect(signInWithToken).toHaveBeenCalledTimes(2);
});

test('offers a new code only after 30 seconds', async () => {
  await advanceTime(29_000);
  expect(screen.queryByRole('button', { name: RESEND_LABEL })).toBeNull();
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: RESEND_LABEL })).toBeOnTheScreen();
});

test('can resend again at once after a failed resend', async () => {
  jest.mocked(requestCode).mockResolvedValue({ isOk: false, failure: TIMEOUT });
  await advanceTime(30_000);
  await pressButton(RESEND_LABEL);
  expect(screen.getByText(TIMEOUT.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: RESEND_LABEL })).toBeEnabled();
});

describe('with an expired code', () => {
  const message = 'That code has expired. Send a new one.';

  beforeEach(async () => {
    const failure: Failure = { kind: 'refused', message, fieldName: 'code' };
    jest.mocked(verifyCode).mockResolvedValue({ isOk: false, failure });
    await enterCode();
  });

  test('shows the refusal and keeps the entry open', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  test('a resend clears the code and its refusal', async () => {
    jest.mocked(requestCode).mockResolvedValue({ isOk: true, result: null });
    await advanceTime(30_000);
    await pressButton(RESEND_LABEL);
    expect(screen.queryByText(message)).toBeNull();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});
