import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClockTime } from '../../lib/dates';
import { Button } from '../Button';
import { TimeInput } from './DateTimeInputs';
import { FieldMessage } from './FieldMessage';
import type { FieldBinding } from './useSchemaForm';

const FIRST_TIME = '08:00';
const SUGGESTED_GAP_HOURS = 4;
const MAX_TIME_COUNT = 12;

function suggestNextTime(times: readonly ClockTime[]): ClockTime {
  const lastTime = times.at(-1);
  if (lastTime === undefined) return FIRST_TIME;
  const hour = (Number(lastTime.slice(0, 2)) + SUGGESTED_GAP_HOURS) % 24;
  return String(hour).padStart(2, '0') + lastTime.slice(2);
}

/** Holds a list of `HH:mm` times. `createTimesInput` sorts it and removes duplicates. */
export function TimesField<Values extends FieldValues>({
  control,
  name,
}: FieldBinding<Values, ClockTime[]>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const times: ClockTime[] = field.value;

  return (
    <View className="gap-2">
      {times.map((time, index) => (
        <TimeInput
          key={index}
          label={t('forms.times.item', { position: index + 1 })}
          value={time}
          onChange={(changed) =>
            field.onChange(times.map((other, otherIndex) => (otherIndex === index ? changed : other)))
          }
          onClear={
            times.length > 1
              ? () => field.onChange(times.filter((_, otherIndex) => otherIndex !== index))
              : undefined
          }
        />
      ))}
      {times.length < MAX_TIME_COUNT && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('forms.times.add')}
          className="self-start px-0"
          onPress={() => field.onChange([...times, suggestNextTime(times)])}
        />
      )}
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
