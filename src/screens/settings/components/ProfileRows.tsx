import Droplet from 'lucide-react-native/icons/droplet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUnitList } from '../../../components/profile/UnitsFields';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures } from '../../../contexts/useQuery';
import type { Profile } from '../../../domain/profile/profile';
import { formatMeasure } from '../../../i18n/format';

export function ProfileRows({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { drink } = useMeasures();
  const limitText = profile.fluidLimitMl
    ? t('settings.fluidLimit.perDay', { limit: formatMeasure(profile.fluidLimitMl, drink) })
    : t('settings.fluidLimit.none');

  return (
    <RowGroup>
      <Row
        icon={UserRound}
        title={t('settings.profile.name')}
        subtitle={profile.displayName}
        requiresWrite
        onPress={() => navigator.open('ProfileForm')}
      />
      <Row
        icon={RefreshCw}
        tone="dialysis"
        title={t('settings.profile.modality')}
        subtitle={t(`common.modality.${profile.modality}`)}
        requiresWrite
        onPress={() => navigator.open('ProfileForm')}
      />
      <Row
        icon={Ruler}
        tone="meds"
        title={t('settings.units.title')}
        subtitle={formatUnitList(profile)}
        requiresWrite
        onPress={() => navigator.open('UnitsForm')}
      />
      <Row
        icon={Droplet}
        title={t('settings.fluidLimit.title')}
        subtitle={limitText}
        requiresWrite
        onPress={() => navigator.open('FluidLimitForm')}
      />
    </RowGroup>
  );
}
