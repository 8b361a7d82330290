import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { formatWeekday } from '../../lib/formatDates';
import { Chip } from '../Chip';
import { useIsStacked } from '../theme';
import { Field } from './Field';
import type { FieldBinding } from './useSchemaForm';

const ONE_ROW_MIN_WIDTH = 375;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Holds a sorted list of weekdays, 0 for Sunday through 6 for Saturday. */
export function WeekdaysField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldBinding<Values, number[]> & { label: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { width, fontScale } = useWindowDimensions();
  const isOneRow = width >= ONE_ROW_MIN_WIDTH && fontScale <= 1;
  const wrappedClasses = useIsStacked() ? 'grow-0 basis-[32%] px-0' : 'grow-0 basis-[23.5%] px-0';
  const selected: number[] = field.value;

  function toggleWeekday(toggled: number): void {
    field.onChange(WEEKDAYS.filter((weekday) => selected.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-1">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'shortWeekday')}
            accessibleName={formatWeekday(weekday, 'weekday')}
            isSelected={selected.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            className={isOneRow ? 'basis-0 px-0' : wrappedClasses}
          />
        ))}
      </View>
    </Field>
  );
}
