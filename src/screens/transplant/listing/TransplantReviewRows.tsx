import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures, useQuery } from '../../../contexts/useQuery';
import { formatMeasure } from '../../../i18n/format';
import { findProfile } from '../../../services/profile.service';

/** Links to what a transplant usually changes. It edits nothing itself. */
export function TransplantReviewRows({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { drink } = useMeasures();
  const limitMl = useQuery(findProfile)?.fluidLimitMl;
  return (
    <RowGroup className={className}>
      <Row
        icon={Droplet}
        title={t('transplant.listingEnd.fluidLimit')}
        subtitle={
          limitMl
            ? t('transplant.listingEnd.currentLimit', { amount: formatMeasure(limitMl, drink) })
            : t('transplant.listingEnd.noLimit')
        }
        requiresWrite
        onPress={() => navigator.open('FluidLimitForm')}
      />
      <Row
        icon={Pill}
        tone="meds"
        title={t('transplant.listingEnd.medications')}
        subtitle={t('transplant.listingEnd.medicationsHint')}
        onPress={() => navigator.open('Meds')}
      />
      <Row
        icon={RefreshCw}
        tone="dialysis"
        title={t('transplant.listingEnd.dialysisReminders')}
        subtitle={t('transplant.listingEnd.dialysisRemindersHint')}
        onPress={() => navigator.open('DialysisReminders')}
      />
    </RowGroup>
  );
}
