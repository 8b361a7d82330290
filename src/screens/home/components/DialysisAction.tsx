import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { getOpenSession } from '../../../services/dialysis.service';
import { findProfile } from '../../../services/profile.service';
import { QuickAction } from './QuickAction';

/** "Finish session" replaces "Log dialysis" while a session is open, so that it is not logged twice. */
export function DialysisAction(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const openSession = useQuery(getOpenSession);
  const isOnDialysis = useQuery(findProfile)?.modality !== 'none';

  if (openSession) {
    return (
      <QuickAction
        icon={Hourglass}
        tone="warning"
        label={t('dialysis.finish')}
        onPress={() => navigator.open('DialysisForm', { sessionId: openSession.id })}
      />
    );
  }
  if (!isOnDialysis) return null;
  return (
    <QuickAction
      icon={RefreshCw}
      tone="dialysis"
      label={t('dialysis.log')}
      onPress={() => navigator.open('DialysisForm')}
    />
  );
}
