import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The iOS counterpart of `aria-live`, which only Android implements. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
