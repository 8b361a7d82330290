import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Avatar } from '../../../components/profile/Avatar';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { findProfile } from '../../../services/profile.service';

export function ProfileCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isStacked = useIsStacked();
  const profile = useQuery(findProfile);
  if (!profile) return null;

  return (
    <Card className="flex-row items-center gap-x-4">
      {!isStacked && <Avatar name={profile.displayName} />}
      <View accessible className="flex-1 gap-0.5">
        <Text variant="heading">{profile.displayName}</Text>
        <Text variant="secondary">{t(`common.modality.${profile.modality}`)}</Text>
      </View>
      <IconButton
        icon={Pencil}
        label={t('more.editProfile')}
        requiresWrite
        onPress={() => navigator.open('ProfileForm')}
      />
    </Card>
  );
}
