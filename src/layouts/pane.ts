import { createContext } from 'react';

/** True for a screen that is shown beside a list on a tablet, where it has no back button. */
export const DetailPaneContext = createContext(false);
