import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/Icon';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { Toggle } from '../../../components/Toggle';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import type { HealthAccess } from '../../../domain/health/sample';
import { disableAccess, isAccessEnabled } from '../../../services/health/healthSettings.service';
import { getHealthPermission } from '../../../services/health/healthStatus.service';
import { HEALTH_APPEARANCE } from '../healthAppearance';
import { useHealthPlatform } from '../useHealthPlatform';

interface AccessRowProps {
  access: HealthAccess;
  label: string;
  description: string;
}

function PermissionNotice({ access, label }: Omit<AccessRowProps, 'description'>): ReactElement | null {
  const { t } = useTranslation();
  const { platform, platformName, requestAccess, openPlatformApp } = useHealthPlatform();
  const permission = useQuery(getHealthPermission, access);
  const isBlocked = permission === 'denied' || permission === 'undetermined';
  useAnnouncement(isBlocked ? `${label}, ${t('health.permission.notAllowed')}` : undefined);
  if (!isBlocked) return null;

  const action =
    permission === 'denied'
      ? {
          label: t('health.permission.open', { platform }),
          accessibleName: t('health.permission.openType', { platform, label }),
          onPress: openPlatformApp,
        }
      : {
          label: t('health.permission.allow'),
          accessibleName: t('health.permission.allowType', { label }),
          onPress: () => requestAccess(access),
        };

  return (
    <View className="items-start gap-2 pb-4">
      <StatusPill icon={Ban} tone="warning" label={t('health.permission.notAllowed')} />
      {permission === 'denied' && (
        <Text variant="secondary">{t(`health.permission.steps.${platformName}`)}</Text>
      )}
      <Button variant="tinted" size="small" {...action} />
    </View>
  );
}

export function AccessRow({ access, label, description }: AccessRowProps): ReactElement {
  const isStacked = useIsStacked();
  const runWrite = useWrite();
  const { requestAccess } = useHealthPlatform();
  const isOn = useQuery(isAccessEnabled, access);

  function handleChange(shouldEnable: boolean): void {
    if (shouldEnable) requestAccess(access);
    else runWrite({ write: (runtime) => disableAccess(runtime, access) });
  }

  return (
    <View className="flex-row items-start gap-3 px-4">
      {!isStacked && (
        <View className="pt-3.5">
          <IconTile {...HEALTH_APPEARANCE[access.type]} />
        </View>
      )}
      <View className="flex-1">
        <Toggle
          label={label}
          description={description}
          isOn={isOn}
          onChange={handleChange}
          className="px-0"
        />
        <PermissionNotice access={access} label={label} />
      </View>
    </View>
  );
}
