import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { PageLayout } from '../../layouts/Page.layout';
import { MirrorFailureBanner } from './components/MirrorFailureBanner';
import { useCalendarAccess } from './useCalendarAccess';

const ACCESS_STYLES = {
  granted: { icon: CalendarCheck, tone: 'success' },
  denied: { icon: CalendarOff, tone: 'warning' },
  undetermined: { icon: CalendarPlus, tone: 'muted' },
} as const;

const FACTS = [
  { name: 'copied', icon: Eye },
  { name: 'changes', icon: CalendarSync },
  { name: 'others', icon: ShieldCheck },
] as const;

export function CalendarSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { access, requestAccess } = useCalendarAccess();

  return (
    <PageLayout title={t('appointments.calendar.title')}>
      <MirrorFailureBanner />
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" role="heading" className="shrink">
            {t('appointments.calendar.access')}
          </Text>
          <StatusPill {...ACCESS_STYLES[access]} label={t(`appointments.calendar.status.${access}`)} />
        </View>
        <Text tone="muted">{t(`appointments.calendar.statusMessage.${access}`)}</Text>
        {access !== 'granted' && (
          <Button
            label={t(access === 'denied' ? 'common.openSettings' : 'appointments.calendar.allow')}
            onPress={() => void requestAccess()}
          />
        )}
      </Card>
      <SectionHeader title={t('appointments.calendar.explanation')} />
      <RowGroup>
        {FACTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`appointments.calendar.facts.${name}.title`)}
            subtitle={t(`appointments.calendar.facts.${name}.message`)}
          />
        ))}
      </RowGroup>
    </PageLayout>
  );
}
