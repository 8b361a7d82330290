import { isCurrent, summarizeChecklist, type ChecklistEntry } from '../../../domain/transplant/checklist';
import { t } from '../../../i18n';
import type { ListSection } from '../../../layouts/List.layout';
import { groupBy } from '../../../lib/collections';

export const CHECKLIST_FILTERS = ['all', 'toDo', 'done'] as const;
export type ChecklistFilter = (typeof CHECKLIST_FILTERS)[number];

/** An item that is due soon is done and also needs its renewal, so it matches both filters. */
function matchesFilter({ status }: ChecklistEntry, filter: ChecklistFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'done' ? isCurrent(status) : status !== 'current' && status !== 'notNeeded';
}

/** Returns one section per group that has a matching entry. A section's count ignores `filter`. */
export function createChecklistSections(
  entries: readonly ChecklistEntry[],
  filter: ChecklistFilter,
): ListSection<ChecklistEntry>[] {
  return [...groupBy(entries, ({ item }) => item.group)]
    .map(([group, groupEntries]) => {
      const { currentCount, applicableCount } = summarizeChecklist(groupEntries);
      return {
        key: group,
        title: t(`checklist.groups.${group}`),
        aside:
          applicableCount > 0 ? t('checklist.progress.group', { currentCount, applicableCount }) : undefined,
        items: groupEntries.filter((entry) => matchesFilter(entry, filter)),
      };
    })
    .filter(({ items }) => items.length > 0);
}
