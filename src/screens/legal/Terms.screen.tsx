import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalPage, LegalSection } from './components/LegalPage';

const SECTIONS = [
  ['purpose', Stethoscope],
  ['accuracy', Bell],
  ['trial', Clock],
  ['renewal', CreditCard],
  ['refunds', RotateCcw],
  ['records', BookOpen],
  ['license', Scale],
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'paywall.terms' });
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
