import Hospital from 'lucide-react-native/icons/hospital';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HAND_OFF_ICONS } from '../../../components/contacts/HandOffButton';
import { useHandOff } from '../../../components/contacts/useHandOff';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { getTransplant } from '../../../services/transplant/listing.service';

/** A missing number or address turns its button into one that adds it. */
export function CenterCard(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const handOff = useHandOff();
  const isStacked = useIsStacked();
  const { centerName = t('transplant.center.title'), centerPhone, centerAddress } = useQuery(getTransplant);

  function openCenterForm(): void {
    navigator.open('TransplantCenterForm');
  }

  const addProps = { icon: Plus, variant: 'tinted', requiresWrite: true, onPress: openCenterForm } as const;
  const callProps: ButtonProps = centerPhone
    ? {
        icon: HAND_OFF_ICONS.call,
        tone: 'success',
        label: t('transplant.call.call'),
        accessibleName: t('transplant.call.callCenter', { name: centerName }),
        onPress: () => handOff.call(centerPhone),
      }
    : { ...addProps, label: t('transplant.call.addPhone') };
  const directionsProps: ButtonProps = centerAddress
    ? {
        icon: HAND_OFF_ICONS.directions,
        variant: 'neutral',
        label: t('transplant.call.directions'),
        onPress: () => handOff.directions(centerAddress),
      }
    : { ...addProps, label: t('transplant.call.addAddress') };
  const buttonClasses = isStacked ? undefined : 'min-w-[48%] grow px-2';

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isStacked && <IconTile icon={Hospital} tone="success" />}
        <View className="flex-1">
          <Text variant="label">{centerName}</Text>
          <Text variant="secondary" selectable>
            {centerPhone ?? t('transplant.call.noPhone')}
          </Text>
          {centerAddress ? (
            <Text variant="secondary" selectable>
              {centerAddress}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={Pencil}
          variant="plain"
          tone="muted"
          requiresWrite
          label={t('transplant.call.editCenter')}
          onPress={openCenterForm}
          className="-mr-2"
        />
      </View>
      <View className={isStacked ? 'gap-2' : 'flex-row flex-wrap gap-2'}>
        <Button size="large" className={buttonClasses} {...callProps} />
        <Button size="large" className={buttonClasses} {...directionsProps} />
      </View>
    </Card>
  );
}
