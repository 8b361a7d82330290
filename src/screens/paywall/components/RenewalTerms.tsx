import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';

export function RenewalTerms(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <View className="gap-1 px-2">
      <Text variant="secondary" className="text-center">
        {t('paywall.renewalTerms')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="plain"
          size="small"
          label={t('paywall.privacy.title')}
          onPress={() => navigator.open('Privacy')}
        />
        <Button
          variant="plain"
          size="small"
          label={t('paywall.terms.title')}
          onPress={() => navigator.open('Terms')}
        />
      </View>
    </View>
  );
}
