import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Share from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { LegalPage } from './components/LegalPage';

const SECTIONS = [
  { key: 'privacy.sections.storage', icon: Smartphone },
  { key: 'privacy.sections.backups', icon: HardDrive },
  { key: 'privacy.sections.sync', icon: Cloud },
  { key: 'privacy.sections.health', icon: HeartPulse },
  { key: 'privacy.sections.calendar', icon: Calendar },
  { key: 'privacy.sections.reminders', icon: Bell },
  { key: 'privacy.sections.sharing', icon: Share },
  { key: 'privacy.sections.payment', icon: CreditCard },
  { key: 'privacy.sections.erasing', icon: Trash },
] as const;

export function PrivacyScreen(): ReactElement {
  return <LegalPage documentKey="privacy" sections={SECTIONS} />;
}
