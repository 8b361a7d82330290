import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SEVERITIES, type Severity } from '../../../domain/vitals/reading';
import { formatSeverity, formatSymptomName } from '../../../i18n/formatVitals';

interface SymptomChipProps {
  name: string;
  /** `undefined` while the symptom is not chosen. */
  severity: Severity | undefined;
  onToggle(): void;
  onChangeSeverity(severity: Severity): void;
}

/** A chosen chip takes a full row with its severity below it, so that the severity is in view. */
export function SymptomChip({ name, severity, onToggle, onChangeSeverity }: SymptomChipProps): ReactElement {
  const { t } = useTranslation();
  const label = formatSymptomName(name);
  const isChosen = severity !== undefined;
  return (
    <View
      className={isChosen ? 'w-full gap-1.5 rounded-3xl border border-separator p-1.5' : 'max-w-full grow'}
    >
      <Chip role="checkbox" label={label} isSelected={isChosen} onPress={onToggle} />
      {isChosen && (
        <SegmentedControl
          label={t('vitals.form.severityOf', { symptom: label })}
          options={SEVERITIES.map((value) => ({ value, label: formatSeverity(value) }))}
          value={severity}
          onChange={onChangeSeverity}
        />
      )}
    </View>
  );
}
