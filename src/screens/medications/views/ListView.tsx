import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '../../../components/DeletableRow';
import { useFormIcon } from '../../../components/medications/formIcons';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatusPill } from '../../../components/StatusPill';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { getMedicationState, MEDICATION_STATES } from '../../../domain/medications/medication';
import { formatMedicationName, formatSchedule, formatStock } from '../../../i18n/formatMedications';
import { PageLayout } from '../../../layouts/Page.layout';
import { TwoPaneLayout } from '../../../layouts/TwoPane.layout';
import { useDetailSelection, type DetailSelection } from '../../../layouts/useDetailSelection';
import { formatNumber } from '../../../lib/formatNumbers';
import {
  listMedicationsWithStock,
  type MedicationWithStock,
} from '../../../services/medications/stock.service';
import { MedicationScreen } from '../Medication.screen';
import { useMedicationActions } from '../useMedicationActions';
import type { MedsViewProps } from './view';

function MedicationRow({
  medication,
  stock,
  selectedId,
  selectItem,
}: MedicationWithStock & DetailSelection): ReactElement {
  const { t } = useTranslation();
  const { deleteMedication } = useMedicationActions(medication);
  const icon = useFormIcon(medication.form);
  const shownStock = medication.active ? stock : undefined;
  const lowLabel = shownStock?.isLow ? t('medications.stock.lowShort') : undefined;
  return (
    <DeletableRow
      icon={icon}
      tone={medication.active ? 'meds' : 'muted'}
      title={formatMedicationName(medication)}
      subtitle={[formatSchedule(medication), shownStock && formatStock(shownStock)]
        .filter(Boolean)
        .join('\n')}
      value={lowLabel && <StatusPill icon={TriangleAlert} tone="warning" label={lowLabel} />}
      spokenValue={lowLabel}
      isSelected={medication.id === selectedId}
      onPress={() => selectItem(medication.id)}
      onDelete={deleteMedication}
    />
  );
}

export function ListView({ header, viewSelector }: MedsViewProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const allItems = useQuery(listMedicationsWithStock);
  const sections = MEDICATION_STATES.map((state) => ({
    state,
    items: allItems.filter(({ medication }) => getMedicationState(medication) === state),
  })).filter(({ items }) => items.length > 0);
  const selection = useDetailSelection(
    sections.flatMap(({ items }) => items.map(({ medication }) => medication.id)),
    (medId) => navigator.open('Medication', { medId }),
  );

  return (
    <TwoPaneLayout detail={selection.selectedId && <MedicationScreen medId={selection.selectedId} />}>
      <PageLayout {...header}>
        {viewSelector}
        {sections.map(({ state, items }) => (
          <Fragment key={state}>
            <SectionHeader title={t(`medications.states.${state}`)} aside={formatNumber(items.length)} />
            <RowGroup>
              {items.map((item) => (
                <MedicationRow key={item.medication.id} {...item} {...selection} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </PageLayout>
    </TwoPaneLayout>
  );
}
