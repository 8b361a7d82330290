import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { SyncFailureReason } from '../../../domain/sync/syncError';

export type ShownFailure = SyncFailureReason | 'noRecords';

interface FailureBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  reason: ShownFailure | undefined;
}

export function FailureBanner({ reason, action }: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Banner
      isAlert
      icon={CircleAlert}
      tone="warning"
      title={t(`sync.failures.${reason}.title`)}
      message={t(`sync.failures.${reason}.message`)}
      action={action}
    />
  );
}
