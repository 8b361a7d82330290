import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { FactRow } from '../../components/FactRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useRecord, useToday } from '../../contexts/useQuery';
import { getMedicationState, isAsNeeded, type Medication } from '../../domain/medications/medication';
import { formatDayAndTime } from '../../i18n/format';
import {
  formatQuantity,
  formatScheduleDays,
  formatScheduleTimes,
  formatStrength,
} from '../../i18n/formatMedications';
import { MissingRecordPage } from '../../layouts/MissingRecord';
import { PageLayout } from '../../layouts/Page.layout';
import { DetailPaneContext } from '../../layouts/pane';
import { getNextDose } from '../../services/medications/dose.service';
import { getStock } from '../../services/medications/stock.service';
import { StateControls } from './components/StateControls';
import { StockCard } from './components/StockCard';
import { useMedicationActions } from './useMedicationActions';

function MedicationPage({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isDetailPane = use(DetailPaneContext);
  const { logDoseNow, changeState, deleteMedication } = useMedicationActions(medication);
  const stock = useQuery(getStock, medication);
  const nextDose = useQuery(getNextDose, medication.id);
  const today = useToday();
  const state = getMedicationState(medication);
  const { id: medId, name, perDose, form, note } = medication;

  // In the detail pane, the next medication takes over the button at once.
  const handleDelete = useDoubleTapGuard(() => {
    if (deleteMedication() && !isDetailPane) navigator.goBack();
  });

  return (
    <PageLayout
      title={name}
      subtitle={formatStrength(medication)}
      action={
        <IconButton
          icon={Pencil}
          requiresWrite
          label={t('medications.form.editTitle')}
          onPress={() => navigator.open('MedicationForm', { medId })}
        />
      }
    >
      {state !== 'active' && (
        <Banner
          icon={state === 'paused' ? CirclePause : CircleStop}
          tone="meds"
          title={t(`medications.states.${state}`)}
          message={t('medications.detail.inactiveMessage')}
          action={{
            label: t('medications.detail.resume'),
            requiresWrite: true,
            onPress: () => changeState('active'),
          }}
        />
      )}
      {stock && state !== 'stopped' && <StockCard medication={medication} stock={stock} />}
      <RowGroup>
        <FactRow label={t('medications.detail.eachDose')} value={formatQuantity(perDose, form)} />
        <FactRow label={t('medications.form.frequency')} value={formatScheduleDays(medication)} />
        {!isAsNeeded(medication) && (
          <FactRow label={t('medications.detail.times')} value={formatScheduleTimes(medication)} />
        )}
        {nextDose && (
          <FactRow
            label={t('medications.detail.nextDose')}
            value={formatDayAndTime(nextDose.scheduledAt, today)}
          />
        )}
        {note ? <FactRow label={t('medications.form.note')} value={note} /> : null}
      </RowGroup>
      <RowGroup>
        <Row
          icon={ListChecks}
          tone="meds"
          title={t('medications.detail.history')}
          subtitle={t('medications.detail.historyHint')}
          onPress={() => navigator.open('MedicationHistory', { medId })}
        />
        {state === 'active' && (
          <Row
            icon={CirclePlus}
            tone="meds"
            title={t('medications.dose.logNow')}
            subtitle={t(
              isAsNeeded(medication) ? 'medications.detail.logHint' : 'medications.detail.extraDoseHint',
            )}
            hasChevron={false}
            requiresWrite
            onPress={logDoseNow}
          />
        )}
      </RowGroup>
      {state !== 'stopped' && <StateControls medication={medication} />}
      <DeleteButton onPress={handleDelete} />
    </PageLayout>
  );
}

export function MedicationScreen({ medId }: { medId: string }): ReactElement {
  const { t } = useTranslation();
  const medication = useRecord('medication', medId);
  return medication ? (
    <MedicationPage medication={medication} />
  ) : (
    <MissingRecordPage title={t('medications.detail.title')} />
  );
}
