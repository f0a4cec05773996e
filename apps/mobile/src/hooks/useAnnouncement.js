import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** @param {string | null | undefined} message Read out by the screen reader when it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
