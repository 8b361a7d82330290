import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useIsStacked } from '../../../components/theme';
import { useRuntime } from '../../../contexts/runtime';
import { showToast } from '../../../contexts/toast';
import type { Report } from '../../../reports/kit/document';
import {
  deliverReport,
  DELIVERY_METHODS,
  type DeliveryMethod,
} from '../../../services/reports/delivery.service';

const ICONS = { share: Share, print: Printer, save: Download };

/** Share, Print and Save. One runs at a time, and a failure offers Retry. */
export function DeliveryBar({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isStacked = useIsStacked();
  const [busyMethod, setBusyMethod] = useState<DeliveryMethod>();
  const [failedMethod, setFailedMethod] = useState<DeliveryMethod>();
  /** Set before the next render, because a second share sheet or print dialog throws. */
  const isDelivering = useRef(false);

  async function startDelivery(method: DeliveryMethod): Promise<void> {
    if (isDelivering.current) return;
    isDelivering.current = true;
    setBusyMethod(method);
    setFailedMethod(undefined);
    try {
      const isSaved = await deliverReport(runtime, report, method);
      if (isSaved) showToast(runtime, { message: t('reports.preview.saved') });
    } catch {
      setFailedMethod(method);
    }
    isDelivering.current = false;
    setBusyMethod(undefined);
  }

  return (
    <View className="w-full max-w-2xl gap-3 self-center px-4 py-3">
      {failedMethod && (
        <Banner
          isAlert
          icon={CircleAlert}
          tone="danger"
          title={t(`reports.preview.failed.${failedMethod}`)}
          message={isStacked ? undefined : t('reports.preview.failedHint')}
          action={{ label: t('common.retry'), onPress: () => void startDelivery(failedMethod) }}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {DELIVERY_METHODS.map((method) => (
          <Button
            key={method}
            label={t(`reports.preview.actions.${method}`)}
            icon={isStacked ? undefined : ICONS[method]}
            variant={method === 'share' ? 'solid' : 'tinted'}
            className="grow px-3"
            isBusy={busyMethod === method}
            isDisabled={busyMethod !== undefined}
            onPress={() => void startDelivery(method)}
          />
        ))}
      </View>
    </View>
  );
}
