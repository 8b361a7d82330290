import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { createNoteInput } from '../../../components/forms/inputSchemas';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useIsStacked } from '../../../components/theme';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { BLOOD_TYPES } from '../../../domain/profile/profile';
import { formatBloodType } from '../../../i18n/formatTransplant';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { findProfile, updateProfile } from '../../../services/profile.service';

export function MedicalDetailsSheet(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const runWrite = useWrite();
  const profile = useQuery(findProfile);
  const allergiesLabel = t('transplant.medical.allergies');
  const form = useSchemaForm(
    z.object({ bloodType: z.enum(BLOOD_TYPES).nullable(), allergies: createNoteInput(allergiesLabel) }),
    { bloodType: profile?.bloodType ?? null, allergies: profile?.allergies ?? '' },
  );

  return (
    <FormSheetLayout
      title={t('transplant.medical.title')}
      subtitle={t('transplant.medical.hint')}
      form={form}
      onSave={({ bloodType, allergies }) =>
        runWrite({
          write: (runtime) => updateProfile(runtime, { bloodType: bloodType ?? undefined, allergies }),
          message: t('transplant.medical.saved'),
        })
      }
    >
      <ChoiceField
        control={form.control}
        name="bloodType"
        label={t('transplant.medical.bloodType')}
        options={BLOOD_TYPES.map((bloodType) => ({
          value: bloodType,
          label: bloodType.replace('-', '−'),
          accessibleName: formatBloodType(bloodType),
          className: isStacked ? 'basis-2/5' : 'basis-1/5',
        }))}
        isClearable
      />
      <TextField
        control={form.control}
        name="allergies"
        label={allergiesLabel}
        hint={t('transplant.medical.allergiesHint')}
        multiline
      />
    </FormSheetLayout>
  );
}
