import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver speak each new non-empty `message`. Use it beside `aria-live`, which iOS does not support. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  }, [message]);
}
