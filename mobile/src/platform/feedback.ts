import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

export function tick(): void {
  // A phone without a vibration motor has nothing to report.
  Haptics.selectionAsync().catch(() => {});
}

/** Spoken by VoiceOver and TalkBack. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
