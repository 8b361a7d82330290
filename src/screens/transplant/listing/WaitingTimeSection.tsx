import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import type { WaitingTime } from '../../../domain/transplant/waitingTime';
import { formatElapsedTime, formatWaitingTimeOrigin } from '../../../i18n/formatTransplant';
import { formatDate } from '../../../lib/formatDates';

export function WaitingTimeSection({ waitingTime }: { waitingTime: WaitingTime | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();

  function describeCount(counted: WaitingTime): string {
    const origin = formatWaitingTimeOrigin(counted);
    return counted.endedOn
      ? t('transplant.waitingTime.stopped', { origin, date: formatDate(counted.endedOn) })
      : t('transplant.waitingTime.counted', { origin });
  }

  return (
    <>
      <SectionHeader title={t('transplant.waitingTime.title')} />
      <RowGroup>
        <Row
          icon={Hourglass}
          tone="success"
          title={
            waitingTime ? formatElapsedTime(waitingTime.elapsed, 'long') : t('transplant.waitingTime.set')
          }
          subtitle={waitingTime ? describeCount(waitingTime) : t('transplant.waitingTime.setHint')}
          requiresWrite
          onPress={() => navigator.open('WaitingTimeForm')}
        />
        <Text variant="secondary" className="px-4 py-3">
          {t('transplant.waitingTime.explanation')}
        </Text>
      </RowGroup>
    </>
  );
}
