import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNavigator } from '../../../contexts/navigator';
import { SyncHero } from './SyncHero';

const REQUIREMENTS = [
  { key: 'storage', icon: Server, tone: 'accent' },
  { key: 'password', icon: LockKeyhole, tone: 'dialysis' },
  { key: 'code', icon: KeyRound, tone: 'labs' },
] as const;

export function SyncIntro(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <>
      <SyncHero icon={Cloud} tone="accent" title={t('sync.intro.title')} message={t('sync.intro.message')}>
        <Button label={t('sync.intro.start')} onPress={() => navigator.open('SyncJoin')} />
      </SyncHero>
      <SectionHeader title={t('sync.intro.needs')} />
      <RowGroup>
        {REQUIREMENTS.map(({ key, icon, tone }) => (
          <Row
            key={key}
            icon={icon}
            tone={tone}
            title={t(`sync.intro.${key}.title`)}
            subtitle={t(`sync.intro.${key}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
