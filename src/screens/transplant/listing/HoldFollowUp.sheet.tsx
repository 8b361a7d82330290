import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { SheetLayout } from '../../../layouts/Sheet.layout';
import { addCalendarDays } from '../../../lib/dates';
import { formatShortDate } from '../../../lib/formatDates';
import { getCurrentListingChange, setHoldFollowUp } from '../../../services/transplant/listing.service';
import { CoordinatorCard } from '../coordinator/CoordinatorCard';
import { HoldDetails } from './HoldDetails';

const POSTPONE_DAYS = 14;

export function HoldFollowUpSheet(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const requestReminderPermission = useReminderPermission();
  const today = useToday();
  const change = useQuery(getCurrentListingChange);

  if (change?.status !== 'onHold') {
    return (
      <SheetLayout title={t('transplant.hold.ended')}>
        <Text tone="muted">{t(`transplant.status.${change?.status ?? 'notStarted'}.description`)}</Text>
      </SheetLayout>
    );
  }

  function postponeFollowUp(): void {
    const followUpOn = addCalendarDays(today, POSTPONE_DAYS);
    const isSaved = runWrite({
      write: (runtime) => setHoldFollowUp(runtime, followUpOn),
      message: t('transplant.hold.postponed', { date: formatShortDate(followUpOn, today) }),
    });
    if (!isSaved) return;
    navigator.goBack();
    requestReminderPermission();
  }

  function openChangeForm(params: { changeId: string } | { status: 'active' }): void {
    navigator.goBack();
    navigator.open('ListingChangeForm', params);
  }

  return (
    <SheetLayout title={t('transplant.hold.followUp')}>
      <Text tone="muted">{t('transplant.hold.advice')}</Text>
      <HoldDetails hold={change.hold} />
      <View className="-mx-4 -my-2">
        <CoordinatorCard />
      </View>
      <Button
        size="large"
        tone="success"
        requiresWrite
        label={t('transplant.hold.lifted')}
        onPress={() => openChangeForm({ status: 'active' })}
      />
      <Button
        variant="neutral"
        requiresWrite
        label={t('transplant.hold.postpone')}
        onPress={postponeFollowUp}
      />
      <Button
        variant="plain"
        requiresWrite
        label={t('transplant.hold.edit')}
        onPress={() => openChangeForm({ changeId: change.id })}
      />
    </SheetLayout>
  );
}
