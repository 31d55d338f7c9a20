import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';

function BrokenScreen(): never {
  throw new Error('rendering failed');
}

test('offers a way back from a screen that fails to render', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const onBack = jest.fn();
  render(
    <ErrorBoundary onBack={onBack}>
      <BrokenScreen />
    </ErrorBoundary>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(onBack).toHaveBeenCalledTimes(1);
});
