import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { useMeasures } from '../../../contexts/useQuery';
import type { DialysisSession } from '../../../domain/dialysis/session';
import { calculateUfMl, calculateWeightLossKg } from '../../../domain/dialysis/ultrafiltration';
import { formatMeasureValue, getUnitLabel } from '../../../i18n/format';
import { formatSignedNumber } from '../../../lib/formatNumbers';

/** Shows the UF, and beside it the weight loss of a hemodialysis session. */
export function SessionResultCard({ session }: { session: DialysisSession }): ReactElement {
  const { t } = useTranslation();
  const { weight } = useMeasures();
  const ufMl = calculateUfMl(session);
  const lossKg = calculateWeightLossKg(session);

  return (
    <Card className="flex-row flex-wrap justify-between gap-x-6">
      <View accessible>
        <Text variant="secondary">
          {t(ufMl !== undefined && ufMl < 0 ? 'dialysis.detail.ufKept' : 'dialysis.detail.ufRemoved')}
        </Text>
        {ufMl === undefined ? (
          <Text variant="heading" tone="muted">
            {t('common.notRecorded')}
          </Text>
        ) : (
          <Quantity
            variant="hero"
            tone="dialysis"
            value={formatSignedNumber(ufMl)}
            unit={t('common.units.ml')}
          />
        )}
      </View>
      {lossKg !== undefined && (
        <View accessible>
          <Text variant="secondary">
            {t(lossKg < 0 ? 'dialysis.result.weightGained' : 'dialysis.result.weightLost')}
          </Text>
          <Quantity
            variant="hero"
            value={formatMeasureValue(Math.abs(lossKg), weight)}
            unit={getUnitLabel(weight)}
          />
        </View>
      )}
    </Card>
  );
}
