import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { HEALTH_TYPES, READABLE_TYPES } from '../../../domain/health/sample';
import { isLapsed } from '../../../services/entitlement.service';
import { listEnabledAccess } from '../../../services/health/healthSettings.service';
import { useHealthPlatform } from '../useHealthPlatform';
import { AccessRow } from './AccessRow';

function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="secondary" className="px-1.5">
      {children}
    </Text>
  );
}

export function WriteSection(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useHealthPlatform();
  return (
    <>
      <SectionHeader title={t('health.write.title', { platform })} />
      <RowGroup>
        {HEALTH_TYPES.map((type) => (
          <AccessRow
            key={type}
            access={{ direction: 'write', type }}
            label={t(`health.types.${type}`)}
            description={t(`health.write.descriptions.${type}`)}
          />
        ))}
      </RowGroup>
      <Footnote>{t('health.write.footer', { platform })}</Footnote>
    </>
  );
}

export function ReadSection(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { platform, platformName } = useHealthPlatform();
  const isReading = useQuery(listEnabledAccess).some(({ direction }) => direction === 'read');
  const isPaused = useQuery(isLapsed);

  return (
    <>
      <SectionHeader title={t('health.read.title', { platform })} />
      {isReading && isPaused && (
        <Banner
          icon={Clock}
          tone="accent"
          title={t('health.read.lapsed.title')}
          message={t('health.read.lapsed.message', { platform })}
          action={{ label: t('common.lapsed.action'), onPress: () => navigator.open('Paywall') }}
        />
      )}
      <RowGroup>
        {READABLE_TYPES.map((type) => (
          <AccessRow
            key={type}
            access={{ direction: 'read', type }}
            label={t(`health.read.labels.${type}`)}
            description={t('health.read.description')}
          />
        ))}
      </RowGroup>
      <Footnote>{t('health.read.footer')}</Footnote>
      {isReading && !isPaused && platformName === 'appleHealth' && (
        <Footnote>
          {t('health.read.hiddenDenial', { steps: t('health.permission.steps.appleHealth') })}
        </Footnote>
      )}
    </>
  );
}
