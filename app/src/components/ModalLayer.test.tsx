import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';

import { ModalLayer } from './ModalLayer';

const Stack = createNativeStackNavigator();
const onRequestClose = jest.fn();

function NestedLayers() {
  return (
    <ModalLayer onRequestClose={() => undefined}>
      <ModalLayer onRequestClose={onRequestClose}>
        <Text>Inner</Text>
      </ModalLayer>
    </ModalLayer>
  );
}

function EmptyScreen() {
  return null;
}

afterEach(() => {
  jest.restoreAllMocks();
  onRequestClose.mockClear();
});

test('presents no native modal on iOS', () => {
  render(<NestedLayers />);
  expect(screen.getByText('Inner')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('dismisses the keyboard of the screen beneath on iOS', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<NestedLayers />);
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("passes VoiceOver's escape gesture to onRequestClose", () => {
  render(<NestedLayers />);
  fireEvent(screen.getByText('Inner'), 'accessibilityEscape');
  expect(onRequestClose).toHaveBeenCalledTimes(1);
});

test("passes Android's back button to onRequestClose", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<NestedLayers />);
  expect(screen.UNSAFE_getAllByType(Modal)[1]?.props.onRequestClose).toBe(onRequestClose);
});

test('is hidden for as long as another screen covers its own', () => {
  const navigationRef = createNavigationContainerRef<{ Linked: undefined }>();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Form" component={NestedLayers} />
        <Stack.Screen name="Linked" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigationRef.navigate('Linked'));
  expect(screen.queryByText('Inner', { includeHiddenElements: true })).toBeNull();
  act(() => navigationRef.goBack());
  expect(screen.getByText('Inner')).toBeOnTheScreen();
});
