import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useServices';

/** Reads `message` to the screen reader and plays the warning haptic whenever it changes. */
export function useWarningAnnouncement(message: string): void {
  const { haptics } = useServices();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    haptics.play('warning');
  }, [haptics, message]);
}
