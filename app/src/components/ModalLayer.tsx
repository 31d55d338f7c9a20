import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** True outside a navigator too, where `useIsFocused` throws. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Not a `Modal`: iOS presents those as view controllers, one at a time, and the app stops
 * responding when two nested ones close together (react-native#54856). An overlay stays above
 * view controllers, so close it before opening a system picker or the share sheet.
 */
function IosLayer({ onRequestClose, children }: ModalLayerProps): ReactElement {
  // An input beneath the overlay would keep its focus, and its keyboard would cover the overlay.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    // Touches bubble through the React tree; this stops them before the screen's own buttons.
    <View style={styles.anchor} onStartShouldSetResponder={() => true}>
      <FullWindowOverlay>
        <View collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.fill}>
          {children}
        </View>
      </FullWindowOverlay>
    </View>
  );
}

/** Covers the window while it is mounted, unless a link has opened another screen over its own. */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
  if (!useIsScreenFocused()) return null;
  if (Platform.OS === 'ios') return <IosLayer {...props} />;
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}

const styles = StyleSheet.create({ anchor: { position: 'absolute' }, fill: { flex: 1 } });
