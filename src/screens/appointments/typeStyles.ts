import Calendar from 'lucide-react-native/icons/calendar';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { IconComponent, Tone } from '../../components/theme';
import type { AppointmentType } from '../../domain/appointments/appointment';

export const TYPE_STYLES: Record<AppointmentType, { icon: IconComponent; tone: Tone }> = {
  doctor: { icon: Stethoscope, tone: 'accent' },
  lab: { icon: FlaskConical, tone: 'labs' },
  treatment: { icon: RefreshCw, tone: 'dialysis' },
  other: { icon: Calendar, tone: 'success' },
};
