import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { useRuntime } from '../../../contexts/runtime';
import { useDeleteRecord, useWrite } from '../../../contexts/useWrite';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import {
  addCompletion,
  checkItem,
  removeCompletion,
  uncheckItem,
} from '../../../domain/transplant/checklistCompletions';
import type { CalendarDate } from '../../../lib/dates';
import { getToday } from '../../../services/clock.service';
import { deleteRecord, saveRecord } from '../../../services/records.service';
import {
  addStandardChecklist,
  countMissingStandardItems,
  saveChecklistItem,
  type ChecklistItemDetails,
} from '../../../services/transplant/checklist.service';

/** Each action returns false when its write failed or was refused. */
interface ChecklistActions {
  /** Replaces `item` with `updated`. With a `message`, the toast offers Undo. */
  updateItem(item: ChecklistItem, updated: ChecklistItem, message?: string): boolean;
  markDone(item: ChecklistItem, date: CalendarDate): boolean;
  markDoneToday(item: ChecklistItem): boolean;
  /** The row's checkbox. See `checkItem` and `uncheckItem`. */
  setChecked(item: ChecklistItem, isChecked: boolean): boolean;
  deleteCompletion(item: ChecklistItem, date: CalendarDate): boolean;
  /** Adds an item, or edits `item`. */
  saveDetails(details: ChecklistItemDetails, item?: ChecklistItem): boolean;
  deleteItem(item: ChecklistItem): boolean;
  addStandardItems(): boolean;
}

export function useChecklistActions(): ChecklistActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const requestReminderPermission = useReminderPermission();

  function updateItem(item: ChecklistItem, updated: ChecklistItem, message?: string): boolean {
    return runWrite({
      write: () => saveRecord(runtime, 'checklistItem', updated),
      undo: () => saveRecord(runtime, 'checklistItem', item),
      message,
    });
  }

  function saveCompletion(item: ChecklistItem, completed: ChecklistItem): boolean {
    return updateItem(item, completed, t('checklist.markedDone', { title: item.title }));
  }

  /** A completion with no form also asks for the permission that the item's reminders need. */
  function saveQuickCompletion(item: ChecklistItem, completed: ChecklistItem): boolean {
    const isSaved = saveCompletion(item, completed);
    if (isSaved && item.validityMonths !== undefined) requestReminderPermission();
    return isSaved;
  }

  function setChecked(item: ChecklistItem, isChecked: boolean): boolean {
    const today = getToday(runtime);
    if (isChecked) return saveQuickCompletion(item, checkItem(item, today));
    return updateItem(item, uncheckItem(item, today), t('checklist.markedNotDone', { title: item.title }));
  }

  return {
    updateItem,
    markDone: (item, date) => saveCompletion(item, addCompletion(item, date)),
    markDoneToday: (item) => saveQuickCompletion(item, addCompletion(item, getToday(runtime))),
    setChecked,
    deleteCompletion: (item, date) =>
      updateItem(item, removeCompletion(item, date), t('checklist.completion.deleted')),
    saveDetails: (details, item) =>
      runWrite({
        write: () => saveChecklistItem(runtime, details, item),
        message: t(item ? 'checklist.saved' : 'checklist.added', { title: details.title }),
      }),
    deleteItem: ({ id, title }) => deleteWithUndo('checklistItem', id, t('checklist.deleted', { title })),
    addStandardItems: () =>
      runWrite({
        write: addStandardChecklist,
        undo: (_, addedIds) => addedIds.forEach((id) => deleteRecord(runtime, 'checklistItem', id)),
        message: t('checklist.standard.added', { count: countMissingStandardItems(runtime) }),
      }),
  };
}
