import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';

import type { IconComponent, Tone } from '../../components/theme';
import type { HealthType } from '../../domain/health/sample';

export const HEALTH_APPEARANCE: Record<HealthType, { icon: IconComponent; tone: Tone }> = {
  bloodPressure: { icon: HeartPulse, tone: 'vitals' },
  pulse: { icon: Activity, tone: 'vitals' },
  weight: { icon: Weight, tone: 'accent' },
  temperature: { icon: Thermometer, tone: 'warning' },
  water: { icon: Droplet, tone: 'accent' },
};
