import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactRow } from '../../../components/FactRow';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useQuery } from '../../../contexts/useQuery';
import { formatMedicationName, formatQuantity, formatSchedule } from '../../../i18n/formatMedications';
import { listActiveMedications } from '../../../services/medications/medication.service';

const PREVIEW_COUNT = 2;

/** Expands in place, so that the patient can read the list out without leaving the page. */
export function CallMedications(): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const medications = useQuery(listActiveMedications);
  if (medications.length === 0) {
    return <FactRow label={t('transplant.call.medications.title')} value={undefined} />;
  }

  const names = medications
    .slice(0, PREVIEW_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const otherCount = medications.length - PREVIEW_COUNT;
  const preview =
    otherCount > 0 ? t('transplant.call.medications.namesAndMore', { names, count: otherCount }) : names;
  return (
    <View>
      <Row
        title={t('transplant.call.medications.count', { count: medications.length })}
        subtitle={isExpanded ? undefined : preview}
        value={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" />}
        spokenValue={t(isExpanded ? 'transplant.call.medications.hide' : 'transplant.call.medications.show')}
        hasChevron={false}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        medications.map((medication) => (
          <View key={medication.id} accessible className="px-4 pb-3">
            <Text>{formatMedicationName(medication)}</Text>
            <Text variant="secondary">
              {`${formatQuantity(medication.perDose, medication.form)}. ${formatSchedule(medication)}`}
            </Text>
          </View>
        ))}
    </View>
  );
}
