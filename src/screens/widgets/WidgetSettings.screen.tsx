import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReconcileFailureBanner } from '../../components/ReconcileFailureBanner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { useQuery } from '../../contexts/useQuery';
import { WIDGET_NAMES } from '../../domain/widgets/widget';
import { PageLayout } from '../../layouts/Page.layout';
import { areDetailsShown } from '../../services/reminders/reminderDetails.service';
import { watchReconciler } from '../../services/watch/watchReconciler';
import { widgetReconciler } from '../../services/widgets/widgetReconciler';
import { getWidgetTimeline } from '../../services/widgets/widgets.service';
import { WatchSection } from './components/WatchSection';
import { WidgetPreview } from './components/WidgetPreview';

export function WidgetSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { watchConnection } = useRuntime().ports;
  const [{ cards }] = useQuery(getWidgetTimeline);
  const showsDetails = useQuery(areDetailsShown);

  return (
    <PageLayout title={t('widgets.settings.title')} subtitle={t('widgets.settings.subtitle')}>
      <ReconcileFailureBanner reconciler={widgetReconciler} title={t('widgets.settings.failed')} />
      <ReconcileFailureBanner reconciler={watchReconciler} title={t('watch.failed')} />
      <SectionHeader title={t('widgets.settings.preview')} />
      <View className="flex-row flex-wrap gap-3">
        {WIDGET_NAMES.map((name) => (
          <WidgetPreview key={name} card={cards[name]} isWide={name === 'FluidToday'} />
        ))}
      </View>
      <Text variant="secondary" className="px-1.5">
        {t('widgets.settings.howTo')}
      </Text>
      <RowGroup>
        <Row
          icon={EyeOff}
          tone="muted"
          title={t('widgets.settings.details')}
          subtitle={t(showsDetails ? 'widgets.settings.detailsShown' : 'widgets.settings.detailsHidden')}
          onPress={() => navigator.open('Reminders')}
        />
      </RowGroup>
      {watchConnection.isSupported() && <WatchSection />}
    </PageLayout>
  );
}
