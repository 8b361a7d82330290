import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ContactAvatar } from '../../../components/contacts/ContactAvatar';
import { HAND_OFF_ICONS } from '../../../components/contacts/HandOffButton';
import { useHandOff } from '../../../components/contacts/useHandOff';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import type { CareContact } from '../../../domain/careTeam/careContact';
import { listContactDetails, type ContactDetail } from '../contactDetails';

function HandOffTile({
  detail: { kind, value },
  isPrimary,
}: {
  detail: ContactDetail;
  isPrimary: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const handOff = useHandOff();
  const isStacked = useIsStacked();
  const label = t(`careTeam.handOff.${kind}.action`);
  const tone = isPrimary ? 'onFill' : 'accent';
  return (
    <Touchable
      label={label}
      onPress={() => handOff[kind](value)}
      className={cn(
        'min-h-18 items-center justify-center rounded-[20px] px-1 py-2',
        isStacked ? 'flex-row gap-2' : 'flex-1 gap-1',
        isPrimary ? 'bg-accent' : 'bg-accent/12',
      )}
    >
      <Icon icon={HAND_OFF_ICONS[kind]} tone={tone} size={22} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The contact's name and role above a button for each way to reach them. */
export function ContactSummaryCard({ contact }: { contact: CareContact }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const details = listContactDetails(contact);
  return (
    <Card className="gap-4">
      <View className="items-center gap-3 py-2">
        <ContactAvatar contact={contact} isLarge />
        <View className="self-stretch">
          <Text variant="stat" role="heading" className="text-center">
            {contact.name}
          </Text>
          <Text tone="muted" className="text-center">
            {t(`careTeam.roles.${contact.role}`)}
          </Text>
        </View>
      </View>
      {details.length > 0 && (
        <View className={cn('gap-2', !isStacked && 'flex-row')}>
          {details.map((detail, index) => (
            <HandOffTile key={detail.kind} detail={detail} isPrimary={index === 0} />
          ))}
        </View>
      )}
    </Card>
  );
}
