import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FactRow } from '../../../components/FactRow';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNavigator } from '../../../contexts/navigator';
import { useRuntime } from '../../../contexts/runtime';
import { useToday } from '../../../contexts/useQuery';
import type { SyncFailureReason } from '../../../domain/sync/syncError';
import { formatDayAndTime } from '../../../i18n/format';
import { formatNumber } from '../../../lib/formatNumbers';
import { syncNow, type SyncStatus } from '../../../services/sync/sync.service';
import { FailureBanner } from './FailureBanner';
import { SyncHero } from './SyncHero';

const PHASE_STYLES = {
  synced: { icon: CloudCheck, tone: 'success' },
  running: { icon: CloudUpload, tone: 'accent' },
  waiting: { icon: CloudUpload, tone: 'accent' },
  failed: { icon: CloudAlert, tone: 'warning' },
} as const;

/** The failures that editing the connection can resolve. */
const CONNECTION_FAILURES: readonly SyncFailureReason[] = [
  'wrongPassword',
  'forbidden',
  'badAddress',
  'secretsMissing',
];

/** The check that runs every minute leaves "Up to date" in place. */
function getPhase(status: SyncStatus): keyof typeof PHASE_STYLES {
  if (status.failureReason) return 'failed';
  if (status.lastSyncAt && status.waitingChangeCount === 0) return 'synced';
  return status.isRunning ? 'running' : 'waiting';
}

export function SyncOverview({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const today = useToday();
  const { failureReason, lastSyncAt, waitingChangeCount, damagedFileCount } = status;
  const phase = getPhase(status);
  const editConnection = (): void => navigator.open('SyncJoin');

  return (
    <>
      <SyncHero
        {...PHASE_STYLES[phase]}
        title={t(`sync.status.${phase}`)}
        message={t(failureReason ? 'sync.status.safe' : 'sync.status.encrypted')}
      >
        <Button
          variant="tinted"
          icon={RefreshCw}
          label={t('sync.status.syncNow')}
          isBusy={status.isRunning}
          onPress={() => void syncNow(runtime)}
        />
      </SyncHero>
      <FailureBanner
        reason={failureReason}
        action={
          failureReason && CONNECTION_FAILURES.includes(failureReason)
            ? {
                label: t('sync.status.fix'),
                accessibleName: t('sync.status.fixName'),
                onPress: editConnection,
              }
            : undefined
        }
      />
      {status.hasSkippedRecords && (
        <Banner
          icon={Info}
          tone="accent"
          title={t('sync.status.skipped.title')}
          message={t('sync.status.skipped.message')}
        />
      )}
      {damagedFileCount > 0 && (
        <Banner
          icon={Info}
          tone="accent"
          title={t('sync.status.damaged.title', { count: damagedFileCount })}
          message={t('sync.status.damaged.message')}
        />
      )}
      <RowGroup>
        <FactRow
          label={t('sync.status.lastSync')}
          value={lastSyncAt ? formatDayAndTime(lastSyncAt, today) : t('sync.status.never')}
        />
        <FactRow
          label={t('sync.status.waitingChanges')}
          value={waitingChangeCount > 0 ? formatNumber(waitingChangeCount) : t('sync.status.none')}
        />
      </RowGroup>
      <SectionHeader title={t('sync.connection.heading')} />
      <RowGroup>
        <Row
          icon={Server}
          title={new URL(status.address).host}
          subtitle={status.username}
          onPress={editConnection}
        />
        <Row
          icon={KeyRound}
          tone="labs"
          title={t('sync.code.title')}
          subtitle={t('sync.code.rowMessage')}
          onPress={() => navigator.open('SyncRecoveryCode')}
        />
        <Row
          icon={CloudOff}
          tone="danger"
          title={t('sync.turnOff.action')}
          onPress={() => navigator.open('SyncTurnOff')}
        />
      </RowGroup>
    </>
  );
}
