import { z } from 'zod';

import { MAX_ADDRESS_LENGTH } from '../../domain/careTeam/careContact';
import { parsePhoneNumber } from '../../domain/careTeam/contactLinks';
import { t } from '../../i18n';
import { createTextInput } from '../forms/inputSchemas';

type OptionalTextInput = z.ZodType<string | undefined, string>;

/** Keeps the number as typed. A blank field gives `undefined`. */
export function createPhoneInput(label: string): OptionalTextInput {
  return createTextInput(label).refine(
    (phone) => phone === undefined || parsePhoneNumber(phone) !== undefined,
    t('careTeam.form.phoneError'),
  );
}

export function createEmailInput(label: string): OptionalTextInput {
  const emailSchema = z.email().optional();
  return createTextInput(label).refine(
    (email) => emailSchema.safeParse(email).success,
    t('careTeam.form.emailError'),
  );
}

export function createAddressInput(label: string): OptionalTextInput {
  return createTextInput(label, MAX_ADDRESS_LENGTH);
}
