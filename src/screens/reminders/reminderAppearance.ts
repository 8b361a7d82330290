import Calendar from 'lucide-react-native/icons/calendar';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { IconComponent, Tone } from '../../components/theme';
import type { ReminderKind } from '../../domain/reminders/reminder';

export const REMINDER_APPEARANCE: Record<ReminderKind, { icon: IconComponent; tone: Tone }> = {
  dialysis: { icon: RefreshCw, tone: 'dialysis' },
  dose: { icon: Pill, tone: 'meds' },
  refill: { icon: PillBottle, tone: 'meds' },
  appointment: { icon: Calendar, tone: 'accent' },
  transplant: { icon: HeartHandshake, tone: 'success' },
};
