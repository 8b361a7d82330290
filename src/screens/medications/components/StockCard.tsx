import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Quantity } from '../../../components/Quantity';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import type { Medication } from '../../../domain/medications/medication';
import type { Stock } from '../../../domain/medications/stock';
import { formatPillCount } from '../../../i18n/formatMedications';

export function StockCard({ medication, stock }: { medication: Medication; stock: Stock }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id: medId, onHand } = medication;
  const { pillsLeft, daysLeft, refillAt, isLow, needsRecount } = stock;
  const captions = [
    daysLeft !== undefined && pillsLeft > 0 && t('medications.stock.days', { count: daysLeft }),
    refillAt > 0 && t('medications.stock.threshold', { amount: formatPillCount(refillAt) }),
    needsRecount && t('medications.stock.recountMessage'),
  ].filter(Boolean);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Quantity variant="hero" value={formatPillCount(pillsLeft)} unit={t('medications.stock.leftUnit')} />
        {isLow && (
          <StatusPill
            icon={TriangleAlert}
            tone="warning"
            label={t(pillsLeft === 0 ? 'medications.stock.out' : 'medications.stock.low')}
          />
        )}
      </View>
      <ProgressBar
        label={t('medications.stock.supply')}
        tone={isLow ? 'warning' : 'meds'}
        fraction={onHand ? pillsLeft / onHand : 0}
      />
      {captions.length > 0 && <Text variant="secondary">{captions.join(' ')}</Text>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={Package}
          className="grow"
          requiresWrite
          label={t('medications.stock.refill')}
          onPress={() => navigator.open('PillCount', { medId, mode: 'refill' })}
        />
        <Button
          variant="neutral"
          className="grow"
          requiresWrite
          label={t('medications.stock.recount')}
          onPress={() => navigator.open('PillCount', { medId, mode: 'recount' })}
        />
      </View>
    </Card>
  );
}
