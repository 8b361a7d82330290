import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { InputBox } from '../../../components/forms/InputBox';
import { useIsStacked } from '../../../components/theme';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { getLabRange } from '../../../domain/labs/flags';
import type { LabResult, LabTest } from '../../../domain/labs/lab';
import { isUnusualChange, isUrgentResult } from '../../../domain/labs/safety';
import { listLabUnits } from '../../../domain/labs/units';
import { formatLabRange, formatLabResult } from '../../../i18n/formatLabs';
import { findLatestLabResult } from '../../../services/labs/labResults.service';
import { getLabModality } from '../../../services/labs/labTests.service';
import { PotassiumPrompt } from '../components/PotassiumPrompt';
import { parseEntry, splitComparator, type DrawValues } from './drawSchema';
import { EntryOptions } from './EntryOptions';
import { getInlineUnit } from './inlineUnit';

const INLINE_MIN_WIDTH = 360;

interface EntryFieldProps {
  control: Control<DrawValues, unknown, unknown>;
  index: number;
  test: LabTest;
  /** The result that is being edited. */
  result?: LabResult;
  /** The form has no other test, so there is room to keep the options open. */
  isOnlyEntry: boolean;
}

export function EntryField({ control, index, test, result, isOnlyEntry }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { width } = useWindowDimensions();
  const isStacked = useIsStacked() || width < INLINE_MIN_WIDTH;
  const modality = useQuery(getLabModality);
  const latest = useQuery(findLatestLabResult, test.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const [drawnAt, unit, timing] = useWatch({
    control,
    name: ['drawnAt', `entries.${index}.unit`, `entries.${index}.timing`],
  });
  const {
    field: { ref, value: text, onChange },
    fieldState: { error },
  } = useController({ control, name: `entries.${index}.text` });

  const { entry } = parseEntry({ testId: test.id, name: test.name, text, unit, timing });
  // The first digits of a value, such as the 1 of 138, are not worth a warning.
  const isUnusual = !isEditing && !result && entry && latest && isUnusualChange(latest, entry);
  const inlineUnit = getInlineUnit(unit);
  const range = formatLabRange(test.id, getLabRange(test, modality, unit), unit);

  return (
    <View className="gap-2">
      <Field
        label={test.name}
        hint={range ?? (inlineUnit === undefined ? unit : undefined)}
        error={error?.message}
        warning={isUnusual ? t('labs.form.unusual', { result: formatLabResult(latest) }) : undefined}
        isInline={!isStacked}
      >
        <View className="flex-row items-center">
          <InputBox
            ref={ref}
            label={test.name}
            accessibilityHint={unit}
            unit={inlineUnit}
            value={text}
            onChangeText={onChange}
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
            isNumeric
            isInvalid={error !== undefined}
            inputMode="decimal"
            autoFocus={isOnlyEntry && !result}
            selectTextOnFocus={!splitComparator(text).comparator}
            className={isStacked ? 'flex-1' : 'w-38'}
          />
          {!isOnlyEntry && (
            <IconButton
              variant="plain"
              icon={isExpanded ? ChevronUp : Ellipsis}
              label={t('labs.form.options', { name: test.name })}
              className="-mr-2"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      </Field>
      {(isOnlyEntry || isExpanded) && (
        <EntryOptions
          control={control}
          index={index}
          units={[...new Set([...listLabUnits(test), result?.unit ?? test.unit])]}
          text={text}
          onChangeText={onChange}
        />
      )}
      {entry && isUrgentResult({ ...entry, drawnAt }, today) && (
        <PotassiumPrompt result={{ ...entry, drawnAt }} />
      )}
    </View>
  );
}
