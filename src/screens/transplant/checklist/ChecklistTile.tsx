import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { getChecklistSummary } from '../../../services/transplant/checklist.service';

/** The overview's half-width tile. */
export function ChecklistTile(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isStacked = useIsStacked();
  const { itemCount, currentCount, applicableCount, percent } = useQuery(getChecklistSummary);

  const isEmpty = itemCount === 0;
  const title = t('checklist.tile.title');
  const value = isEmpty ? t('checklist.tile.emptyValue') : t('checklist.percent', { percent });
  const caption = isEmpty
    ? t('checklist.tile.emptyMessage')
    : t('checklist.progress.current', { currentCount, applicableCount });

  return (
    <Touchable
      label={[title, value, caption].join(', ')}
      onPress={() => navigator.open('Checklist')}
      className={isStacked ? undefined : 'flex-1'}
    >
      <Card className="grow justify-between gap-2">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" className="shrink">
            {title}
          </Text>
          <Icon icon={ChevronRight} tone="muted" />
        </View>
        <Text variant="stat">{value}</Text>
        {!isEmpty && (
          <View aria-hidden>
            <ProgressBar label={title} fraction={percent / 100} tone="success" />
          </View>
        )}
        <Text variant="secondary">{caption}</Text>
      </Card>
    </Touchable>
  );
}
