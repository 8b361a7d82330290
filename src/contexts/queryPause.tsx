import { createContext, use, useCallback, type ReactElement, type ReactNode } from 'react';

import { useRuntime } from './runtime';

type Subscribe = (listener: () => void) => () => void;

const SubscribeContext = createContext<Subscribe | undefined>(undefined);

interface QueryPauseProviderProps {
  /** Must keep its identity between renders, as must `subscribeToResume`. */
  isPaused(): boolean;
  subscribeToResume: Subscribe;
  children: ReactNode;
}

/** While `isPaused`, a change runs no query in `children`. The stale queries run on resume. */
export function QueryPauseProvider({
  isPaused,
  subscribeToResume,
  children,
}: QueryPauseProviderProps): ReactElement {
  const { changes } = useRuntime();
  const subscribe = useCallback<Subscribe>(
    (listener) => {
      const unsubscribeFromResume = subscribeToResume(listener);
      const unsubscribeFromChanges = changes.subscribe(() => {
        if (!isPaused()) listener();
      });
      return () => {
        unsubscribeFromResume();
        unsubscribeFromChanges();
      };
    },
    [changes, isPaused, subscribeToResume],
  );
  return <SubscribeContext value={subscribe}>{children}</SubscribeContext>;
}

/** Returns the function through which a query subscribes to changes. */
export function useSubscribeToChanges(): Subscribe {
  const { changes } = useRuntime();
  return use(SubscribeContext) ?? changes.subscribe;
}
