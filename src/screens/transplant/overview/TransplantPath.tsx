import { cn } from 'heroui-native/utils';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { TimelineMarker } from '../listing/TimelineMarker';
import { TintedCard } from '../listing/TintedCard';

const STEPS = [
  { id: 'referral', icon: Signpost },
  { id: 'evaluation', icon: ClipboardList },
  { id: 'waiting', icon: Hourglass },
  { id: 'transplant', icon: HeartHandshake },
] as const;

/** One bar for each step of the path, filled up to `currentStep`. */
export function PathProgress({ currentStep }: { currentStep: (typeof STEPS)[number]['id'] }): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STEPS.findIndex(({ id }) => id === currentStep);
  return (
    <View
      accessible
      role="img"
      aria-label={t('transplant.path.progress', {
        position: currentIndex + 1,
        total: STEPS.length,
        name: t(`transplant.path.steps.${currentStep}.name`),
      })}
      className="flex-row gap-1.5 py-1"
    >
      {STEPS.map(({ id }, index) => (
        <View key={id} className="grow gap-1.5">
          <View className={cn('h-2 rounded-full', index <= currentIndex ? 'bg-accent' : 'bg-separator')} />
          <Text
            variant="axis"
            tone={index === currentIndex ? 'accent' : 'muted'}
            className={cn(index === currentIndex && 'font-semibold')}
          >
            {t(`transplant.path.steps.${id}.name`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The overview's first card for Not started. */
export function TransplantPath(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isStacked = useIsStacked();
  return (
    <TintedCard tone="success">
      <View className="gap-1">
        <Text variant="stat" role="heading">
          {t('transplant.path.title')}
        </Text>
        <Text tone="muted">{t('transplant.path.message')}</Text>
      </View>
      <View className="-mx-4 -my-1">
        {STEPS.map(({ id, icon }, index) => (
          <Row
            key={id}
            leading={
              !isStacked && (
                <TimelineMarker
                  icon={icon}
                  tone="success"
                  isFirst={index === 0}
                  isLast={index === STEPS.length - 1}
                />
              )
            }
            title={t(`transplant.path.steps.${id}.name`)}
            subtitle={t(`transplant.path.steps.${id}.description`)}
          />
        ))}
      </View>
      <View className="-mb-2 gap-1">
        <Button
          size="large"
          tone="success"
          requiresWrite
          label={t('transplant.path.start')}
          onPress={() => navigator.open('ListingChangeForm', { status: 'evaluating' })}
        />
        <Button
          variant="plain"
          tone="success"
          requiresWrite
          label={t('transplant.path.alreadyListed')}
          onPress={() => navigator.open('ListingChangeForm', { status: 'active' })}
        />
      </View>
    </TintedCard>
  );
}
