import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useNavigator } from '../../../contexts/navigator';
import { formatLowStockTitle, formatStock } from '../../../i18n/formatMedications';
import type { MedicationWithStock } from '../../../services/medications/stock.service';

/** Renders only for an active medication that is low or needs a recount. */
export function StockBanner({ medication, stock }: MedicationWithStock): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id, name, active } = medication;
  if (!active || !stock || !(stock.isLow || stock.needsRecount)) return null;

  const mode = stock.needsRecount ? 'recount' : 'refill';
  const label = t(`medications.stock.${mode}`);
  return (
    <Banner
      icon={Package}
      tone={stock.needsRecount ? 'accent' : 'warning'}
      title={
        stock.needsRecount ? t('medications.stock.recountTitle', { name }) : formatLowStockTitle(name, stock)
      }
      message={stock.needsRecount ? t('medications.stock.recountMessage') : formatStock(stock)}
      action={{
        label,
        accessibleName: t('medications.dose.actionName', { action: label, name }),
        requiresWrite: true,
        onPress: () => navigator.open('PillCount', { medId: id, mode }),
      }}
    />
  );
}
