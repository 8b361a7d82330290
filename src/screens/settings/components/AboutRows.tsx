import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useRuntime } from '../../../contexts/runtime';

const PAGES = [
  { route: 'Accessibility', icon: PersonStanding, titleKey: 'settings.accessibility.title' },
  { route: 'Privacy', icon: ShieldCheck, titleKey: 'paywall.privacy.title' },
  { route: 'Terms', icon: FileText, titleKey: 'paywall.terms.title' },
  { route: 'Licenses', icon: Scale, titleKey: 'settings.licenses.title' },
] as const;

export function AboutRows(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { device } = useRuntime().ports;
  return (
    <RowGroup>
      {PAGES.map(({ route, icon, titleKey }) => (
        <Row key={route} icon={icon} tone="muted" title={t(titleKey)} onPress={() => navigator.open(route)} />
      ))}
      <Row icon={Info} tone="muted" title={t('settings.version')} value={device.getAppVersion()} />
    </RowGroup>
  );
}
