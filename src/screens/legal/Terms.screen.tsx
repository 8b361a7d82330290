import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { LegalPage } from './components/LegalPage';

const SECTIONS = [
  { key: 'terms.sections.purpose', icon: Stethoscope },
  { key: 'terms.sections.accuracy', icon: Bell },
  { key: 'terms.sections.trial', icon: Clock },
  { key: 'terms.sections.renewal', icon: CreditCard },
  { key: 'terms.sections.refunds', icon: RotateCcw },
  { key: 'terms.sections.records', icon: BookOpen },
  { key: 'terms.sections.license', icon: Scale },
] as const;

export function TermsScreen(): ReactElement {
  return <LegalPage documentKey="terms" sections={SECTIONS} />;
}
