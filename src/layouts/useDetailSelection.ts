import { useState } from 'react';

import { useIsTablet } from '../components/theme';

export interface DetailSelection {
  /** The id to show in the detail pane. Always `undefined` on a phone. */
  selectedId: string | undefined;
  selectItem(id: string): void;
}

/** On a tablet, selects one of `ids`, the first by default. On a phone, selecting calls `openPage`. */
export function useDetailSelection(ids: readonly string[], openPage: (id: string) => void): DetailSelection {
  const isTablet = useIsTablet();
  const [chosenId, setChosenId] = useState<string>();
  if (!isTablet) return { selectedId: undefined, selectItem: openPage };
  return { selectedId: ids.find((id) => id === chosenId) ?? ids[0], selectItem: setChosenId };
}
