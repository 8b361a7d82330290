import PhoneCall from 'lucide-react-native/icons/phone-call';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import type { IconComponent, Tone } from '../theme';

interface NoticeProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

function Notice({ icon, tone, title, message }: NoticeProps): ReactElement {
  return (
    <View accessible className="gap-1.5 p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} tone={tone} />
        <Text variant="label" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="secondary">{message}</Text>
    </View>
  );
}

/** The disclaimer, the emergency notice and where records are stored. */
export function Notices(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Notice
        icon={Stethoscope}
        tone="accent"
        title={t('settings.notices.disclaimerTitle')}
        message={t('common.disclaimer')}
      />
      <Notice
        icon={PhoneCall}
        tone="danger"
        title={t('settings.notices.emergencyTitle')}
        message={t('settings.notices.emergency')}
      />
      <Notice
        icon={Smartphone}
        tone="success"
        title={t('settings.notices.recordsTitle')}
        message={t('settings.notices.records')}
      />
    </RowGroup>
  );
}
