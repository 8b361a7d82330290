import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsNarrow, useIsStacked } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures, useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { useWriteLock } from '../../../contexts/useWriteLock';
import { listQuickAmountsMl } from '../../../domain/fluid/fluid';
import { formatMeasure, formatMeasureValue } from '../../../i18n/format';
import { addFluidEntry, getFluidToday } from '../../../services/fluid.service';
import { deleteRecord } from '../../../services/records.service';
import { FluidRing } from './FluidRing';

export function FluidCard(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const { drink } = useMeasures();
  const total = useQuery(getFluidToday);
  const isStacked = useIsStacked();
  const isNarrow = useIsNarrow();
  const { isLocked } = useWriteLock();
  // "Custom" fits a quarter of the card only at the regular size and with no lock icon.
  const buttonClasses = cn('grow px-1', isStacked && 'min-w-[40%]', !isNarrow && !isLocked && 'basis-0');

  function addDrink(ml: number): void {
    runWrite({
      write: (runtime) => addFluidEntry(runtime, ml),
      undo: (runtime, entry) => deleteRecord(runtime, 'fluidEntry', entry.id),
      message: t('fluid.added', { amount: formatMeasure(ml, drink) }),
    });
  }

  return (
    <Card className="gap-0 pt-1">
      <Touchable
        label={t('fluid.openLog')}
        onPress={() => navigator.open('FluidLog')}
        className="z-10 min-h-11 flex-row items-center justify-between"
      >
        <Text variant="label">{t('fluid.today')}</Text>
        <Icon icon={ChevronRight} tone="muted" />
      </Touchable>
      <View className={isStacked ? 'my-3' : '-mt-3 mb-3'}>
        <FluidRing total={total} measure={drink} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {listQuickAmountsMl(drink).map((ml) => (
          <Button
            key={ml}
            variant="tinted"
            requiresWrite
            label={`+${formatMeasureValue(ml, drink)}`}
            accessibleName={t('fluid.quickAdd', { amount: formatMeasure(ml, drink) })}
            onPress={() => addDrink(ml)}
            className={buttonClasses}
          />
        ))}
        <Button
          variant="neutral"
          requiresWrite
          label={t('fluid.custom')}
          accessibleName={t('fluid.customAmount')}
          onPress={() => navigator.open('FluidEntry')}
          className={cn(buttonClasses, !isNarrow && 'min-w-19')}
        />
      </View>
    </Card>
  );
}
