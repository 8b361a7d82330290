import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { APPEARANCES, getAppearance, setAppearance } from '../../../services/appearance.service';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const appearance = useQuery(getAppearance);
  return (
    <View>
      <Row
        icon={SunMoon}
        tone="labs"
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.descriptions.${appearance}`)}
      />
      <View className="px-4 pb-4">
        <SegmentedControl
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
          value={appearance}
          onChange={(value) => runWrite({ write: (runtime) => setAppearance(runtime, value) })}
        />
      </View>
    </View>
  );
}
