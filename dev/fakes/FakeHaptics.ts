import type { Haptics } from '../../src/ports/Haptics';

export class FakeHaptics implements Haptics {
  impactCount = 0;

  playLightImpact(): void {
    this.impactCount += 1;
  }
}
