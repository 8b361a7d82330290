import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useRuntime } from '../../../contexts/runtime';
import { splitRecoveryCode } from '../../../domain/sync/recoveryCode';

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useRuntime().ports;
  const [copyState, setCopyState] = useState<'copied' | 'failed'>();
  const columnClass = useIsStacked() ? 'min-w-1/2' : 'min-w-[33%]';
  const groups = splitRecoveryCode(code);

  function copyCode(): void {
    linkOpener.copyText(groups.join('-')).then(
      () => setCopyState('copied'),
      () => setCopyState('failed'),
    );
  }

  return (
    <>
      <View className="gap-2 rounded-3xl bg-inset px-2 pt-4 pb-1">
        <View
          accessible
          role="img"
          aria-label={`${t('sync.code.title')}: ${groups.map((group) => [...group].join(' ')).join(', ')}`}
          className="flex-row flex-wrap gap-y-2"
        >
          {groups.map((group, index) => (
            <Text key={index} variant="heading" className={`${columnClass} grow text-center tabular-nums`}>
              {group}
            </Text>
          ))}
        </View>
        <Button
          variant="plain"
          icon={copyState === 'copied' ? Check : Copy}
          label={t(copyState === 'copied' ? 'sync.code.copied' : 'sync.code.copy')}
          onPress={copyCode}
        />
      </View>
      <FieldMessage error={copyState === 'failed' ? t('sync.code.copyFailed') : undefined} />
      <Banner
        icon={KeyRound}
        tone="accent"
        title={t('sync.code.warningTitle')}
        message={t('sync.code.warning')}
      />
    </>
  );
}
