import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { UfTrendCard } from '../../components/charts/UfTrendCard';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useToday } from '../../contexts/useQuery';
import { formatDay } from '../../i18n/format';
import { formatRecorded, formatUf } from '../../i18n/formatDialysis';
import { ListLayout } from '../../layouts/List.layout';
import { TwoPaneLayout } from '../../layouts/TwoPane.layout';
import { useDetailSelection } from '../../layouts/useDetailSelection';
import { usePageLimit } from '../../layouts/usePageLimit';
import { listRecentDialysisDays } from '../../services/dialysis.service';
import { findProfile } from '../../services/profile.service';
import { SessionRow } from './components/SessionRow';
import { DialysisSessionScreen } from './DialysisSession.screen';

const SESSIONS_PER_PAGE = 30;

export function DialysisScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const modality = useQuery(findProfile)?.modality ?? 'none';
  const { limit, loadNextPage } = usePageLimit(SESSIONS_PER_PAGE);
  const days = useQuery(listRecentDialysisDays, limit);
  const sessionIds = days.flatMap(({ sessions }) => sessions.map(({ id }) => id));
  const { selectedId, selectItem } = useDetailSelection(sessionIds, (sessionId) =>
    navigator.open('DialysisSession', { sessionId }),
  );

  const logProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('dialysis.log'),
    onPress: () => navigator.open('DialysisForm'),
  };

  const sections = days.map(({ date, sessions, ufMl }) => ({
    key: date,
    title: formatDay(date, today),
    aside: formatRecorded(ufMl, formatUf),
    items: sessions,
  }));

  return (
    <TwoPaneLayout detail={selectedId && <DialysisSessionScreen sessionId={selectedId} />}>
      <ListLayout
        isTabRoot
        title={t('dialysis.title')}
        subtitle={t(`common.modality.${modality}`)}
        action={
          <>
            <IconButton
              icon={Bell}
              label={t('dialysis.list.reminders')}
              onPress={() => navigator.open('DialysisReminders')}
            />
            <IconButton variant="solid" {...logProps} />
          </>
        }
        emptyState={
          <EmptyState
            icon={RefreshCw}
            tone="dialysis"
            title={t('dialysis.list.emptyTitle')}
            message={t(
              modality === 'none' ? 'dialysis.list.emptyMessageNoDialysis' : 'dialysis.list.emptyMessage',
            )}
          >
            <Button {...logProps} />
          </EmptyState>
        }
        top={<UfTrendCard />}
        sections={sections}
        renderRow={(session) => (
          <SessionRow
            session={session}
            isSelected={session.id === selectedId}
            onPress={() => selectItem(session.id)}
          />
        )}
        onEndReached={sessionIds.length >= limit ? loadNextPage : undefined}
      />
    </TwoPaneLayout>
  );
}
