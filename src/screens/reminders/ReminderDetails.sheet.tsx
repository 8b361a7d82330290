import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsStacked } from '../../components/theme';
import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import type { ReminderText } from '../../domain/reminders/reminder';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { getPrivateText } from '../../services/reminders/notificationContent';
import { setDetailsShown } from '../../services/reminders/reminderDetails.service';
import { getReminderPlan } from '../../services/reminders/reminderPlan.service';

function NotificationPreview({ label, text }: { label: string; text: ReminderText }): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View accessible className="gap-1.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-3 rounded-2xl bg-inset p-3">
        {!isStacked && <IconTile icon={Bell} tone="accent" />}
        <View className="flex-1">
          <Text variant="label">{text.title}</Text>
          <Text variant="secondary">{text.body}</Text>
        </View>
      </View>
    </View>
  );
}

/** Offers "Show details in reminders", with the next reminder as the example. Closing it keeps them hidden. */
export function ReminderDetailsSheet(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const [example] = useQuery(getReminderPlan, 1).reminders;

  function showDetails(): void {
    if (runWrite({ write: (runtime) => setDetailsShown(runtime, true) })) navigator.goBack();
  }

  return (
    <SheetLayout
      title={t('reminders.details.offerTitle')}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="large"
            variant="neutral"
            className="max-w-full grow px-2"
            label={t('reminders.details.decline')}
            onPress={navigator.goBack}
          />
          <Button
            size="large"
            className="max-w-full grow px-2"
            label={t('reminders.details.accept')}
            onPress={showDetails}
          />
        </View>
      }
    >
      <Text tone="muted">{t('reminders.details.offerMessage')}</Text>
      {example && (
        <>
          <NotificationPreview label={t('reminders.details.withoutDetails')} text={getPrivateText(example)} />
          <NotificationPreview label={t('reminders.details.withDetails')} text={example.detailedText} />
        </>
      )}
    </SheetLayout>
  );
}
