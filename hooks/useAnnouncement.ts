import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` through the screen reader when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
