import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useIsStacked, type IconComponent } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import type { paywall } from '../../../i18n/en/paywall';
import { PageLayout } from '../../../layouts/Page.layout';

type SectionKey =
  | `privacy.sections.${keyof typeof paywall.privacy.sections}`
  | `terms.sections.${keyof typeof paywall.terms.sections}`;

interface LegalPageProps {
  documentKey: 'privacy' | 'terms';
  sections: readonly { key: SectionKey; icon: IconComponent }[];
}

export function LegalPage({ documentKey, sections }: LegalPageProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isStacked = useIsStacked();
  return (
    <PageLayout title={t(`paywall.${documentKey}.title`)}>
      <View className="gap-2 px-1.5 py-3">
        <Text variant="stat" role="heading">
          {t(`paywall.${documentKey}.headline`)}
        </Text>
        <Text tone="muted">{t(`paywall.${documentKey}.summary`)}</Text>
      </View>
      <RowGroup>
        {sections.map(({ key, icon }) => (
          <View key={key} className="gap-2 p-4">
            <View className="flex-row items-center gap-3">
              {!isStacked && <IconTile icon={icon} tone="accent" />}
              <Text variant="label" role="heading" className="flex-1">
                {t(`paywall.${key}.title`)}
              </Text>
            </View>
            <Text tone="muted">{t(`paywall.${key}.text`)}</Text>
          </View>
        ))}
      </RowGroup>
      <Button variant="tinted" label={t('common.done')} onPress={navigator.goBack} />
    </PageLayout>
  );
}
