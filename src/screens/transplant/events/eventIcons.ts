import Droplets from 'lucide-react-native/icons/droplets';
import Hospital from 'lucide-react-native/icons/hospital';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';

import type { IconComponent } from '../../../components/theme';
import type { EventKind } from '../../../domain/transplant/event';

export const EVENT_ICONS: Record<EventKind, IconComponent> = {
  transfusion: Droplets,
  infection: Thermometer,
  hospitalStay: Hospital,
  travel: Plane,
  insuranceOrContact: IdCard,
  other: MessageCircle,
};
