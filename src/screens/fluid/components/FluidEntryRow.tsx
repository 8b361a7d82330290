import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '../../../components/DeletableRow';
import { Quantity } from '../../../components/Quantity';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures } from '../../../contexts/useQuery';
import { useDeleteRecord } from '../../../contexts/useWrite';
import type { FluidEntry } from '../../../domain/fluid/fluid';
import { formatMeasure, formatMeasureValue, getUnitLabel } from '../../../i18n/format';
import { formatTime } from '../../../lib/formatDates';

export function FluidEntryRow({ entry }: { entry: FluidEntry }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const deleteWithUndo = useDeleteRecord();
  const { drink } = useMeasures();
  const amount = formatMeasure(entry.ml, drink);

  return (
    <DeletableRow
      icon={Droplet}
      title={formatTime(entry.at)}
      subtitle={entry.source === 'app' ? undefined : t(`fluid.log.source.${entry.source}`)}
      value={<Quantity value={formatMeasureValue(entry.ml, drink)} unit={getUnitLabel(drink)} />}
      spokenValue={amount}
      requiresWrite
      onPress={() => navigator.open('FluidEntry', { entryId: entry.id })}
      onDelete={() => deleteWithUndo('fluidEntry', entry.id, t('fluid.deleted', { amount }))}
    />
  );
}
