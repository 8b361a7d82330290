import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAddressInput, createPhoneInput } from '../../../components/contacts/contactInputs';
import { createTextInput } from '../../../components/forms/inputSchemas';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { getTransplant, updateTransplant } from '../../../services/transplant/listing.service';

export function TransplantCenterSheet(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { centerName = '', centerPhone = '', centerAddress = '' } = useQuery(getTransplant);
  const labels = {
    name: t('transplant.center.name'),
    phone: t('transplant.center.phone'),
    address: t('transplant.center.address'),
  };
  const form = useSchemaForm(
    z.object({
      centerName: createTextInput(labels.name),
      centerPhone: createPhoneInput(labels.phone),
      centerAddress: createAddressInput(labels.address),
    }),
    { centerName, centerPhone, centerAddress },
  );

  return (
    <FormSheetLayout
      title={t('transplant.center.title')}
      form={form}
      onSave={(center) =>
        runWrite({
          write: (runtime) => updateTransplant(runtime, center),
          message: t('transplant.center.saved'),
        })
      }
    >
      <TextField control={form.control} name="centerName" label={labels.name} autoCapitalize="words" />
      <TextField
        control={form.control}
        name="centerPhone"
        label={labels.phone}
        hint={t('transplant.center.phoneHint')}
        inputMode="tel"
      />
      <TextField
        control={form.control}
        name="centerAddress"
        label={labels.address}
        hint={t('transplant.center.addressHint')}
        autoCapitalize="words"
        multiline
      />
    </FormSheetLayout>
  );
}
