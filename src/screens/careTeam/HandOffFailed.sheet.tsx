import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useRuntime } from '../../contexts/runtime';
import { SheetLayout } from '../../layouts/Sheet.layout';
import type { HandOffKind } from '../../services/careTeam.service';

/** Shows the `value` that the phone, mail or maps app did not accept. */
export function HandOffFailedSheet({ kind, value }: { kind: HandOffKind; value: string }): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useRuntime().ports;
  const [copyResult, setCopyResult] = useState<'copied' | 'failed'>();
  const isCopied = copyResult === 'copied';
  useAnnouncement(isCopied ? t('careTeam.handOff.copied') : undefined);

  function copyValue(): void {
    linkOpener.copyText(value).then(
      () => setCopyResult('copied'),
      () => setCopyResult('failed'),
    );
  }

  return (
    <SheetLayout
      title={t(`careTeam.handOff.${kind}.failedTitle`)}
      footer={
        <Button
          size="large"
          variant={isCopied ? 'tinted' : 'solid'}
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'careTeam.handOff.copied' : `careTeam.handOff.${kind}.copy`)}
          onPress={copyValue}
        />
      }
    >
      <Text tone="muted">{t(`careTeam.handOff.${kind}.failedMessage`)}</Text>
      <View className="rounded-2xl bg-inset px-4 py-5">
        <Text selectable variant={kind === 'call' ? 'stat' : 'heading'} className="text-center">
          {value}
        </Text>
      </View>
      <FieldMessage error={copyResult === 'failed' ? t('careTeam.handOff.copyFailed') : undefined} />
    </SheetLayout>
  );
}
