import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Toggle } from '../../../components/Toggle';
import { useCalendarAccess } from '../useCalendarAccess';
import type { FormProps } from './formProps';

/** Asks for access when it is first turned on. With access denied, it is disabled and shows the reason. */
export function MirrorField({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'mirror' });
  const { access, requestAccess } = useCalendarAccess();
  const isDenied = access === 'denied';

  async function setMirror(isOn: boolean): Promise<void> {
    field.onChange(isOn);
    if (isOn && access === 'undetermined') field.onChange((await requestAccess()) === 'granted');
  }

  return (
    <View>
      <Toggle
        label={t('appointments.fields.mirror')}
        description={t(
          isDenied ? 'appointments.calendar.statusMessage.denied' : 'appointments.calendar.mirrorHint',
        )}
        isOn={field.value && !isDenied}
        isDisabled={isDenied}
        onChange={(isOn) => void setMirror(isOn)}
        className="px-0"
      />
      {isDenied && (
        <Button
          variant="plain"
          className="self-start px-0"
          label={t('common.openSettings')}
          onPress={() => void requestAccess()}
        />
      )}
    </View>
  );
}
