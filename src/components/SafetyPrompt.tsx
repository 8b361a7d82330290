import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface SafetyPromptProps {
  level: 'careTeam' | 'emergency';
  /** One sentence that names what the patient entered. */
  reason: string;
}

/** Tells the patient whom to call. It never blocks saving. */
export function SafetyPrompt({ level, reason }: SafetyPromptProps): ReactElement {
  const { t } = useTranslation();
  return <Banner isAlert icon={TriangleAlert} tone="danger" title={t(`safety.${level}`)} message={reason} />;
}
