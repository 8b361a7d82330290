import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useMeasures, useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { listComplicationAmountsMl } from '../../../domain/watch/watch';
import { formatMeasure } from '../../../i18n/format';
import { getComplicationAmountMl, setComplicationAmountMl } from '../../../services/watch/watch.service';

export function WatchSection(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { drink } = useMeasures();
  const selectedMl = useQuery(getComplicationAmountMl);

  return (
    <>
      <SectionHeader title={t('watch.title')} />
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon={Watch} tone="accent" />
          <Text variant="label" className="flex-1">
            {t('watch.amount')}
          </Text>
        </View>
        <View role="radiogroup" aria-label={t('watch.amount')} className="flex-row flex-wrap gap-2">
          {listComplicationAmountsMl(drink, selectedMl).map((ml) => (
            <Chip
              key={ml}
              label={formatMeasure(ml, drink)}
              isSelected={ml === selectedMl}
              className="min-w-[30%]"
              onPress={() => runWrite({ write: (runtime) => setComplicationAmountMl(runtime, ml) })}
            />
          ))}
        </View>
        <Text variant="secondary">{t('watch.howTo')}</Text>
      </Card>
    </>
  );
}
