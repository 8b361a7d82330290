import { z } from 'zod';

import { createNumberInput, createTextInput, requireInput } from '../../../components/forms/inputSchemas';
import { LAB_VALUE_BOUNDS, MAX_LAB_DECIMALS, MAX_UNIT_LENGTH, type LabRange } from '../../../domain/labs/lab';
import { t } from '../../../i18n';
import { formatNumberInput } from '../../../lib/formatNumbers';
import type { LabTestSettings } from '../../../services/labs/labTests.service';

export interface TestValues {
  name: string;
  unit: string;
  rangeSource: LabTestSettings['rangeSource'];
  low: string;
  high: string;
}

export function formatLimitInputs({ low, high }: LabRange): Pick<TestValues, 'low' | 'high'> {
  return { low: formatNumberInput(low, MAX_LAB_DECIMALS), high: formatNumberInput(high, MAX_LAB_DECIMALS) };
}

export function createTestSchema(): z.ZodType<LabTestSettings, TestValues> {
  const nameLabel = t('labs.testForm.name');
  const limitRule = { ...LAB_VALUE_BOUNDS, decimals: MAX_LAB_DECIMALS };
  return z
    .object({
      name: requireInput(nameLabel, createTextInput(nameLabel)),
      unit: createTextInput(t('labs.form.unit'), MAX_UNIT_LENGTH).transform((unit) => unit ?? ''),
      rangeSource: z.enum(['default', 'own', 'none']),
      low: createNumberInput({ label: t('labs.testForm.low'), ...limitRule }),
      high: createNumberInput({ label: t('labs.testForm.high'), ...limitRule }),
    })
    .refine(({ low = 0, high = Infinity }) => low <= high, {
      path: ['high'],
      error: t('labs.testForm.reversed'),
    });
}
