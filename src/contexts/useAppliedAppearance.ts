import { useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

import { getAppearance } from '../services/appearance.service';
import { useQuery } from './useQuery';

/** Applies the stored appearance before the first paint. Uniwind passes it on to native pickers and keyboards. */
export function useAppliedAppearance(): void {
  const appearance = useQuery(getAppearance);
  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);
}
