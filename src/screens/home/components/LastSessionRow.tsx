import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { getEffluentAlert } from '../../../domain/dialysis/session';
import { formatDayAndTime } from '../../../i18n/format';
import { formatSessionUf, joinParts } from '../../../i18n/formatDialysis';
import { getLastSession } from '../../../services/dialysis.service';
import { findProfile } from '../../../services/profile.service';

export function LastSessionRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const session = useQuery(getLastSession);
  const isOnDialysis = useQuery(findProfile)?.modality !== 'none';

  if (!session) {
    return (
      <Row
        icon={RefreshCw}
        tone="dialysis"
        title={t(isOnDialysis ? 'dialysis.home.emptyTitle' : 'common.modality.none')}
        subtitle={t(isOnDialysis ? 'dialysis.home.emptyMessage' : 'dialysis.home.noDialysisMessage')}
        requiresWrite={isOnDialysis}
        onPress={() => navigator.open(isOnDialysis ? 'DialysisForm' : 'Dialysis')}
      />
    );
  }

  const alert = getEffluentAlert(session.kind, session.effluent);
  const time = formatDayAndTime(session.startAt, today);
  return (
    <Row
      icon={alert ? TriangleAlert : RefreshCw}
      tone={alert ? 'danger' : 'dialysis'}
      title={
        session.isUnfinished
          ? t('dialysis.home.unfinished')
          : joinParts([t(`dialysis.home.last.${session.kind}`), formatSessionUf(session)])
      }
      subtitle={
        alert
          ? t('dialysis.summary.withStatus', { status: t(`dialysis.effluent.${alert}`), summary: time })
          : time
      }
      onPress={() => navigator.open('DialysisSession', { sessionId: session.id })}
    />
  );
}
