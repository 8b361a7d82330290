import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../ports/Haptics';

export class ExpoHaptics implements Haptics {
  playLightImpact(): void {
    // Rejects on a device with no vibration motor, which is not an error for the caller.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  }
}
