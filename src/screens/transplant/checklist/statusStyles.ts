import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent, Tone } from '../../../components/theme';
import type { ChecklistStatus } from '../../../domain/transplant/checklist';

export const STATUS_STYLES: Record<ChecklistStatus, { icon: IconComponent; tone: Tone }> = {
  toDo: { icon: CircleDashed, tone: 'muted' },
  booked: { icon: Calendar, tone: 'accent' },
  current: { icon: CircleCheck, tone: 'success' },
  dueSoon: { icon: Clock, tone: 'accent' },
  expired: { icon: TriangleAlert, tone: 'warning' },
  notNeeded: { icon: CircleMinus, tone: 'muted' },
};
