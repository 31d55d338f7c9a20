import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import * as yup from 'yup';

import { type AppServices, ServicesContext } from '../../hooks/useServices';
import { OverlayProvider } from '../OverlayProvider';
import { useSubmitForm } from './useSubmitForm';

type Values = { batch: string };

const services = { playHaptic: () => undefined } as unknown as AppServices;

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <OverlayProvider>{children}</OverlayProvider>
    </ServicesContext>
  );
}

function renderForm() {
  return renderHook(
    (defaultValues: Values) =>
      useSubmitForm<Values>({
        schema: yup.object({ batch: yup.string() }),
        defaultValues,
        onSubmit: async () => ({ isOk: false, failure: { kind: 'timeout', message: 'Too slow.' } }),
      }),
    { initialProps: { batch: 'cached' }, wrapper: Providers },
  );
}

test('an untouched form takes newer default values', () => {
  const { result, rerender } = renderForm();

  rerender({ batch: 'live' });

  expect(result.current.getValues()).toEqual({ batch: 'live' });
});

test('an edited form keeps its values', () => {
  const { result, rerender } = renderForm();
  act(() => result.current.setValue('batch', 'edited'));

  rerender({ batch: 'live' });

  expect(result.current.getValues()).toEqual({ batch: 'edited' });
});

test('a form that was sent keeps its values for the retry', async () => {
  const { result, rerender } = renderForm();
  act(() => result.current.submit());
  await waitFor(() => expect(result.current.failure).not.toBeNull());

  rerender({ batch: 'live' });

  expect(result.current.getValues()).toEqual({ batch: 'cached' });
});
