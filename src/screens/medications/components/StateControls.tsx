import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { Medication } from '../../../domain/medications/medication';
import { useMedicationActions } from '../useMedicationActions';

export function StateControls({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { changeState } = useMedicationActions(medication);
  return (
    <Card>
      <Text variant="secondary">{t('medications.detail.stateHint')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {medication.active && (
          <Button
            variant="neutral"
            icon={Pause}
            className="grow"
            requiresWrite
            label={t('medications.detail.pause')}
            onPress={() => changeState('paused')}
          />
        )}
        <Button
          variant="neutral"
          icon={CircleStop}
          className="grow"
          requiresWrite
          label={t('medications.detail.stop')}
          onPress={() => changeState('stopped')}
        />
      </View>
    </Card>
  );
}
