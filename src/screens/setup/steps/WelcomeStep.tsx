import ChartLine from 'lucide-react-native/icons/chart-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { StepFrame } from '../components/StepFrame';
import { WelcomeIllustration } from '../components/WelcomeIllustration';
import type { StepProps } from '../step';

const BENEFITS = [
  { key: 'logging', icon: Zap, tone: 'accent' },
  { key: 'trends', icon: ChartLine, tone: 'dialysis' },
  { key: 'privacy', icon: ShieldCheck, tone: 'success' },
] as const;

function ReturningPatientActions(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tinted"
        className="grow"
        label={t('backup.restore.title')}
        onPress={() => navigator.open('RestoreData')}
      />
      <Button
        variant="tinted"
        className="grow"
        label={t('setup.welcome.joinSync')}
        onPress={() => navigator.open('SyncJoin')}
      />
    </View>
  );
}

export function WelcomeStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation();
  // With large text, three pinned buttons would cover most of the window.
  const isStacked = useIsStacked();
  const footer = (
    <>
      <Button size="large" label={t('setup.welcome.start')} onPress={() => onContinue({})} />
      {!isStacked && <ReturningPatientActions />}
    </>
  );
  return (
    <StepFrame footer={footer}>
      <View className="grow justify-center gap-5">
        <WelcomeIllustration />
        <View className="gap-1">
          <Text variant="title" role="heading" className="text-center">
            {t('setup.welcome.title')}
          </Text>
          <Text tone="muted" className="text-center">
            {t('setup.welcome.message')}
          </Text>
        </View>
        <View className="w-full max-w-sm self-center">
          {BENEFITS.map(({ key, icon, tone }) => (
            <Row
              key={key}
              icon={icon}
              tone={tone}
              title={t(`setup.welcome.${key}.title`)}
              subtitle={t(`setup.welcome.${key}.message`)}
            />
          ))}
        </View>
      </View>
      {isStacked && <ReturningPatientActions />}
    </StepFrame>
  );
}
