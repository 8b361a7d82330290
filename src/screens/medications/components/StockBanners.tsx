import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { ButtonProps } from '../../../components/Button';
import { useNavigator } from '../../../contexts/navigator';
import type { Medication } from '../../../domain/medications/medication';
import { formatLowStockTitle, formatStock } from '../../../i18n/formatMedications';
import type { MedicationWithStock } from '../../../services/medications/stock.service';
import type { CountMode } from '../PillCount.sheet';

/** A lapse makes every count stale, so recounts are requested one at a time to keep the doses in view. */
export function StockBanners({ items }: { items: readonly MedicationWithStock[] }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const counted = items.flatMap(({ medication, stock }) =>
    medication.active && stock ? [{ medication, stock }] : [],
  );
  const [nextRecount, ...laterRecounts] = counted.filter(({ stock }) => stock.needsRecount);

  function createAction({ id, name }: Medication, mode: CountMode): ButtonProps {
    const label = t(`medications.stock.${mode}`);
    return {
      label,
      accessibleName: t('medications.dose.actionName', { action: label, name }),
      requiresWrite: true,
      onPress: () => navigator.open('PillCount', { medId: id, mode }),
    };
  }

  return (
    <>
      {nextRecount && (
        <Banner
          icon={Package}
          tone="accent"
          title={t('medications.stock.recountTitle', { name: nextRecount.medication.name })}
          message={
            laterRecounts.length === 0
              ? t('medications.stock.recountMessage')
              : t('medications.stock.recountSeveral', { count: laterRecounts.length })
          }
          action={createAction(nextRecount.medication, 'recount')}
        />
      )}
      {counted
        .filter(({ stock }) => stock.isLow && !stock.needsRecount)
        .map(({ medication, stock }) => (
          <Banner
            key={medication.id}
            icon={Package}
            tone="warning"
            title={formatLowStockTitle(medication.name, stock)}
            message={formatStock(stock)}
            action={createAction(medication, 'refill')}
          />
        ))}
    </>
  );
}
