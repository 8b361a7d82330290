import type { ReactElement } from 'react';

import type { HeaderProps } from '../../../layouts/Header';

/** What the three views of the Meds tab have in common. */
export interface MedsViewProps {
  header: HeaderProps;
  viewSelector: ReactElement;
}
