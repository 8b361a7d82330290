import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { SafetyPrompt } from '../../components/SafetyPrompt';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useNavigator } from '../../contexts/navigator';
import { useRecord, useToday } from '../../contexts/useQuery';
import { isHemodialysis } from '../../domain/dialysis/session';
import { formatDayAndTime } from '../../i18n/format';
import { formatEffluentReason } from '../../i18n/formatDialysis';
import { MissingRecordPage } from '../../layouts/MissingRecord';
import { PageLayout } from '../../layouts/Page.layout';
import { DetailPaneContext } from '../../layouts/pane';
import { countDaysBetween, toCalendarDate } from '../../lib/dates';
import { CalculatedFacts, RecordedFacts } from './components/SessionFacts';
import { SessionResultCard } from './components/SessionResultCard';
import { useDeleteSession } from './useDeleteSession';

export function DialysisSessionScreen({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const isDetailPane = use(DetailPaneContext);
  const deleteSession = useDeleteSession();
  const session = useRecord('dialysisSession', sessionId);
  if (!session) return <MissingRecordPage title={t('dialysis.detail.title')} />;

  const isFromTodayOrYesterday = countDaysBetween(toCalendarDate(session.startAt), today) <= 1;
  const alertReason = formatEffluentReason(session);
  const openForm = (): void => navigator.open('DialysisForm', { sessionId });

  function handleDelete(): void {
    if (deleteSession(sessionId) && !isDetailPane) navigator.goBack();
  }

  return (
    <PageLayout
      title={t(`dialysis.sessionName.${session.kind}`)}
      subtitle={formatDayAndTime(session.startAt, today)}
      action={<IconButton icon={Pencil} requiresWrite label={t('dialysis.edit')} onPress={openForm} />}
    >
      {isFromTodayOrYesterday && alertReason ? <SafetyPrompt level="careTeam" reason={alertReason} /> : null}
      {session.isUnfinished ? (
        <>
          <Banner
            icon={Hourglass}
            tone="warning"
            title={t('dialysis.unfinished')}
            message={t('dialysis.detail.unfinishedMessage')}
          />
          <Button requiresWrite label={t('dialysis.finish')} onPress={openForm} />
        </>
      ) : (
        <SessionResultCard session={session} />
      )}
      <RecordedFacts session={session} />
      {isHemodialysis(session.kind) && <CalculatedFacts session={session} />}
      {session.notes ? (
        <>
          <SectionHeader title={t('forms.notes')} />
          <Card>
            <Text selectable>{session.notes}</Text>
          </Card>
        </>
      ) : null}
      <DeleteButton onPress={handleDelete} />
    </PageLayout>
  );
}
