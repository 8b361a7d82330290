import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Logo } from '../../../components/Logo';
import { ProgressRing } from '../../../components/ProgressRing';
import type { IconComponent, Tone } from '../../../components/theme';

const SIZE = 260;
const BADGE_SIZE = 52;
const ARC_RADIUS = (SIZE - BADGE_SIZE) / 2;
const ARC_WIDTH = 3;
const ARC_START_DEGREES = 135;
const ARC_DEGREES = 270;

const AREAS: { icon: IconComponent; tone: Tone }[] = [
  { icon: FlaskConical, tone: 'labs' },
  { icon: HeartPulse, tone: 'vitals' },
  { icon: Droplet, tone: 'accent' },
  { icon: RefreshCw, tone: 'dialysis' },
  { icon: Pill, tone: 'meds' },
  { icon: HeartHandshake, tone: 'success' },
];

function calculateBadgeOffset(index: number): { left: number; top: number } {
  const radians = ((ARC_START_DEGREES + (ARC_DEGREES * index) / (AREAS.length - 1)) * Math.PI) / 180;
  return { left: ARC_RADIUS * (1 + Math.cos(radians)), top: ARC_RADIUS * (1 + Math.sin(radians)) };
}

/** The logo inside a 270° arc that carries one badge for each area of the app. */
export function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden className="items-center overflow-hidden rounded-4xl bg-brand pt-9 pb-1">
      <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
        <View className="absolute size-160 rounded-full border-160 border-on-brand/8" />
        <View className="absolute size-160 rounded-full border-120 border-on-brand/8" />
        <Logo size={160} />
        <View className="absolute opacity-25">
          <ProgressRing
            arcDegrees={ARC_DEGREES}
            size={2 * ARC_RADIUS + ARC_WIDTH}
            strokeWidth={ARC_WIDTH}
            fraction={1}
            color="on-brand"
          />
        </View>
        {AREAS.map(({ icon, tone }, index) => (
          <View
            key={tone}
            className="absolute items-center justify-center rounded-full bg-surface"
            style={{ width: BADGE_SIZE, height: BADGE_SIZE, ...calculateBadgeOffset(index) }}
          >
            <Icon icon={icon} tone={tone} size={24} />
          </View>
        ))}
      </View>
    </View>
  );
}
