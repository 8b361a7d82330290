import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '../../../components/DeletableRow';
import { Quantity } from '../../../components/Quantity';
import type { RowProps } from '../../../components/Row';
import { useMeasures } from '../../../contexts/useQuery';
import { getEffluentAlert, type DialysisSession } from '../../../domain/dialysis/session';
import { calculateUfMl } from '../../../domain/dialysis/ultrafiltration';
import { formatSessionSummary, formatSessionUf, joinParts } from '../../../i18n/formatDialysis';
import { formatTime } from '../../../lib/formatDates';
import { formatSignedNumber } from '../../../lib/formatNumbers';
import { useDeleteSession } from '../useDeleteSession';

interface SessionRowProps {
  session: DialysisSession;
  isSelected: boolean;
  onPress(): void;
}

function getRowIcon({ kind, effluent, isUnfinished }: DialysisSession): Pick<RowProps, 'icon' | 'tone'> {
  if (getEffluentAlert(kind, effluent)) return { icon: TriangleAlert, tone: 'danger' };
  return isUnfinished ? { icon: Hourglass, tone: 'warning' } : { icon: RefreshCw, tone: 'dialysis' };
}

export function SessionRow({ session, isSelected, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const deleteSession = useDeleteSession();
  const { weight } = useMeasures();
  const { kind, solution, effluent, isUnfinished } = session;
  const ufMl = calculateUfMl(session);
  const alert = getEffluentAlert(kind, effluent);
  const alertText = alert && t(`dialysis.effluent.${alert}`);
  const status = isUnfinished ? t('dialysis.unfinished') : alertText;
  const summary = formatSessionSummary(session, weight);
  const hasNamedSolution = solution !== undefined && solution !== 'other';

  return (
    <DeletableRow
      {...getRowIcon(session)}
      title={joinParts([
        formatTime(session.startAt),
        hasNamedSolution ? solution : t(`dialysis.kind.${kind}`),
      ])}
      subtitle={status ? t('dialysis.summary.withStatus', { status, summary }) : summary}
      value={ufMl !== undefined && <Quantity value={formatSignedNumber(ufMl)} unit={t('common.units.ml')} />}
      spokenValue={formatSessionUf(session)}
      hasChevron={false}
      isSelected={isSelected}
      onPress={onPress}
      onDelete={() => deleteSession(session.id)}
    />
  );
}
