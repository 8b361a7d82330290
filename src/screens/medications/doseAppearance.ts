import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import type { IconComponent, Tone } from '../../components/theme';
import type { DoseStatus } from '../../domain/medications/dose';

export const STATUS_APPEARANCES: Record<DoseStatus, { icon: IconComponent; tone: Tone }> = {
  pending: { icon: Clock, tone: 'accent' },
  taken: { icon: Check, tone: 'success' },
  skipped: { icon: SkipForward, tone: 'muted' },
  missed: { icon: CircleAlert, tone: 'danger' },
  notLogged: { icon: Minus, tone: 'muted' },
};
