import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { InputScrollView } from './InputScrollView';
import { TextBox } from './TextBox';

const INPUT_TOP = 500;
const INPUT_HEIGHT = 50;
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_, onSuccess) => onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT));
  render(
    <InputScrollView>
      <TextBox aria-label="Reason" />
    </InputScrollView>,
  );
  resizeViewport(700);
  fireEvent(screen.getByLabelText('Reason'), 'focus');
});

test('does not scroll to an input that is visible', () => {
  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls the focused input and its error text above the keyboard', () => {
  resizeViewport(300);
  expect(scrollTo).toHaveBeenCalledWith({ y: INPUT_TOP + 2 * INPUT_HEIGHT - 300, animated: true });
});

test('does not scroll to an input that has lost the focus', () => {
  fireEvent(screen.getByLabelText('Reason'), 'blur');
  resizeViewport(300);
  expect(scrollTo).not.toHaveBeenCalled();
});
