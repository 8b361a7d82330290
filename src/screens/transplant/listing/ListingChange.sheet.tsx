import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/forms/DateTimeFields';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { NoteField, TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { useNavigator } from '../../../contexts/navigator';
import { useRuntime } from '../../../contexts/runtime';
import { hideToast } from '../../../contexts/toast';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../../contexts/useWrite';
import {
  hasListingEnded,
  isListed,
  suggestNextStatus,
  type ListingChange,
  type ListingStatus,
} from '../../../domain/transplant/listing';
import { formatListingStatus } from '../../../i18n/formatTransplant';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import { addCalendarMonths } from '../../../lib/dates';
import { formatDate } from '../../../lib/formatDates';
import { deleteRecord, saveRecord } from '../../../services/records.service';
import { getListing, saveListingChange, type Listing } from '../../../services/transplant/listing.service';
import { createListingChangeInput, type ListingChangeOutput } from './listingChangeInput';
import { StatusField } from './StatusField';

interface ListingChangeFormProps {
  change: ListingChange | undefined;
  initialStatus: ListingStatus | undefined;
}

/** Returns the sheet that follows a change of the current status, if there is one. */
function getNextRoute({ status, waitingTime }: Listing): 'ListingEnd' | 'WaitingTimeForm' | undefined {
  if (hasListingEnded(status)) return 'ListingEnd';
  return isListed(status) && !waitingTime ? 'WaitingTimeForm' : undefined;
}

function ListingChangeForm({ change, initialStatus }: ListingChangeFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const requestReminderPermission = useReminderPermission();
  const today = useToday();
  const { status: previousStatus, currentChange } = useQuery(getListing);

  const form = useSchemaForm(createListingChangeInput(today), {
    status: change?.status ?? initialStatus ?? suggestNextStatus(previousStatus),
    statusChangedAt: change?.statusChangedAt ?? today,
    reason: change?.hold?.reason ?? '',
    liftCondition: change?.hold?.liftCondition ?? '',
    followUpOn: change?.hold ? (change.hold.followUpOn ?? '') : addCalendarMonths(today, 1),
    note: change?.note ?? '',
  });
  const { control } = form;
  const [status, statusChangedAt] = useWatch({ control, name: ['status', 'statusChangedAt'] });
  const isBackdated =
    !change && currentChange !== undefined && statusChangedAt < currentChange.statusChangedAt;

  function saveChange(output: ListingChangeOutput): boolean {
    return runWrite({
      write: () => saveListingChange(runtime, { ...change, ...output }),
      undo: (_, saved) =>
        change
          ? saveRecord(runtime, 'listingChange', change)
          : deleteRecord(runtime, 'listingChange', saved.id),
      message: t('transplant.listing.saved'),
    });
  }

  function openNextStep(): void {
    const listing = getListing(runtime);
    const nextRoute = listing.status === previousStatus ? undefined : getNextRoute(listing);
    if (nextRoute) {
      // The toast would cover the last control of the next sheet.
      hideToast(runtime);
      navigator.open(nextRoute);
    } else if (listing.currentChange?.hold?.followUpOn) {
      requestReminderPermission();
    }
  }

  return (
    <FormSheetLayout
      title={t(change ? 'transplant.listing.form.editTitle' : 'transplant.listing.change')}
      form={form}
      onSave={saveChange}
      onSaved={openNextStep}
      onDelete={change && (() => deleteWithUndo('listingChange', change.id, t('transplant.listing.deleted')))}
    >
      <StatusField control={control} name="status" />
      <DateField
        control={control}
        name="statusChangedAt"
        label={t('transplant.listing.form.date')}
        hint={
          status === 'active' && !currentChange ? t('transplant.listing.form.firstListingHint') : undefined
        }
        maximumDate={today}
      />
      {isBackdated && (
        <FieldMessage
          warning={t('transplant.listing.form.notCurrent', {
            date: formatDate(currentChange.statusChangedAt),
            status: formatListingStatus(previousStatus),
          })}
        />
      )}
      {status === 'onHold' && (
        <>
          <TextField control={control} name="reason" label={t('transplant.hold.reason')} />
          <TextField control={control} name="liftCondition" label={t('transplant.hold.liftCondition')} />
          <DateField
            control={control}
            name="followUpOn"
            label={t('transplant.hold.followUpOn')}
            isClearable
          />
        </>
      )}
      <NoteField control={control} name="note" />
    </FormSheetLayout>
  );
}

interface ListingChangeSheetProps {
  changeId?: string;
  /** Preselected for a new change. */
  status?: ListingStatus;
}

/** Adds a status change, or corrects the one with `changeId`. */
export function ListingChangeSheet({ changeId, status }: ListingChangeSheetProps): ReactElement {
  const change = useOpenedRecord('listingChange', changeId);
  if (changeId !== undefined && !change) return <MissingRecordSheet />;
  return <ListingChangeForm change={change} initialStatus={status} />;
}
