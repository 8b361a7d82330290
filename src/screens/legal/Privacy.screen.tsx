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
import { useTranslation } from 'react-i18next';

import { LegalPage, LegalSection } from './components/LegalPage';

const SECTIONS = [
  ['storage', Smartphone],
  ['backups', HardDrive],
  ['sync', Cloud],
  ['health', HeartPulse],
  ['calendar', Calendar],
  ['reminders', Bell],
  ['sharing', Share],
  ['payment', CreditCard],
  ['erasing', Trash],
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'paywall.privacy' });
  return (
    <LegalPage title={t('title')} headline={t('headline')} summary={t('summary')}>
      {SECTIONS.map(([key, icon]) => (
        <LegalSection
          key={key}
          icon={icon}
          title={t(`sections.${key}.title`)}
          text={t(`sections.${key}.text`)}
        />
      ))}
    </LegalPage>
  );
}
