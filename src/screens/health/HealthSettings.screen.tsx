import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { useQuery } from '../../contexts/useQuery';
import { PageLayout } from '../../layouts/Page.layout';
import { healthReconciler, reconcileHealth } from '../../services/health/healthReconciler';
import { getHealthAvailability } from '../../services/health/healthStatus.service';
import { getReconcileFailure } from '../../services/reconcile/runReconciler';
import { ReadSection, WriteSection } from './components/AccessSections';
import { SkippedSamples } from './components/SkippedSamples';
import { useHealthPlatform } from './useHealthPlatform';

function StatusBanner(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { platform } = useHealthPlatform();
  const hasFailed = useQuery(getReconcileFailure, healthReconciler.name) !== undefined;

  return hasFailed ? (
    <Banner
      isAlert
      icon={TriangleAlert}
      tone="warning"
      title={t('health.failure.title')}
      message={t('health.failure.message')}
      action={{ label: t('common.retry'), onPress: () => void reconcileHealth(runtime) }}
    />
  ) : (
    <Banner
      icon={Heart}
      tone="accent"
      title={t('health.intro.title')}
      message={t('health.intro.message', { platform })}
    />
  );
}

export function HealthSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { platform, openPlatformApp } = useHealthPlatform();
  const availability = useQuery(getHealthAvailability);

  if (availability !== 'available') {
    const canInstall = availability === 'needsInstall';
    return (
      <PageLayout title={platform}>
        <EmptyState
          icon={canInstall ? Heart : HeartOff}
          tone="vitals"
          title={t(`health.${availability}.title`, { platform })}
          message={t(`health.${availability}.message`)}
        >
          {canInstall && <Button label={t('health.needsInstall.action')} onPress={openPlatformApp} />}
        </EmptyState>
      </PageLayout>
    );
  }

  return (
    <PageLayout title={platform}>
      <StatusBanner />
      <SkippedSamples />
      <WriteSection />
      <ReadSection />
      <RowGroup>
        <Row
          icon={ExternalLink}
          title={t('health.permission.open', { platform })}
          onPress={openPlatformApp}
        />
        <Row icon={ShieldCheck} title={t('health.privacy')} onPress={() => navigator.open('Privacy')} />
      </RowGroup>
    </PageLayout>
  );
}
