import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../contexts/useQuery';
import { getRangeEndingOn, type DateRange } from '../lib/dates';
import { DateInput } from './forms/DateTimeInputs';
import { SegmentedControl } from './SegmentedControl';

const PRESET_DAY_COUNTS = [7, 30, 90] as const;

type RangeChoice = (typeof PRESET_DAY_COUNTS)[number] | 'custom';

export interface RangeSelection {
  choice: RangeChoice;
  range: DateRange;
  setChoice(choice: RangeChoice): void;
  setCustomRange(range: DateRange): void;
}

/** A preset range ends today and follows midnight. A custom range starts as the preset that it replaces. */
export function useRangeSelection(initialDayCount: Exclude<RangeChoice, 'custom'>): RangeSelection {
  const today = useToday();
  const [selection, setSelection] = useState<Exclude<RangeChoice, 'custom'> | DateRange>(initialDayCount);
  const isPreset = typeof selection === 'number';
  const range = isPreset ? getRangeEndingOn(today, selection) : selection;
  return {
    choice: isPreset ? selection : 'custom',
    range,
    setChoice: (choice) => setSelection(choice === 'custom' ? range : choice),
    setCustomRange: setSelection,
  };
}

export function RangeSelector({ selection }: { selection: RangeSelection }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { choice, range, setChoice, setCustomRange } = selection;
  const options = [
    ...PRESET_DAY_COUNTS.map((days) => ({ value: days, label: t('common.range.days', { days }) })),
    { value: 'custom' as const, label: t('common.range.custom') },
  ];

  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('common.range.label')}
        options={options}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' && (
        <View className="gap-2 px-1">
          <DateInput
            label={t('common.range.from')}
            value={range.start}
            maximumDate={today}
            onChange={(start) => setCustomRange({ start, end: start > range.end ? start : range.end })}
          />
          <DateInput
            label={t('common.range.to')}
            value={range.end}
            maximumDate={today}
            onChange={(end) => setCustomRange({ start: end < range.start ? end : range.start, end })}
          />
        </View>
      )}
    </View>
  );
}
