import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyPrompt } from '../../../components/SafetyPrompt';
import { getEffluentAlert, type SessionDraft } from '../../../domain/dialysis/session';

export function EffluentPrompt({ session }: { session: SessionDraft }): ReactElement | null {
  const { t } = useTranslation();
  const alert = getEffluentAlert(session.kind, session.effluent);
  return alert ? <SafetyPrompt level="careTeam" reason={t(`dialysis.effluentAlert.${alert}`)} /> : null;
}
