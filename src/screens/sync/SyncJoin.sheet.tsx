import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../contexts/runtime';
import { useQuery } from '../../contexts/useQuery';
import { isSetupComplete } from '../../services/profile.service';
import type { TestedConnection } from '../../services/sync/connection.service';
import { syncNow } from '../../services/sync/sync.service';
import { AccountStep } from './steps/AccountStep';
import { DownloadStep } from './steps/DownloadStep';
import { EnterCodeStep } from './steps/EnterCodeStep';
import { NewCodeStep } from './steps/NewCodeStep';

type Step =
  | { name: 'account' }
  | { name: 'download' }
  | { name: 'newCode' | 'enterCode'; connection: TestedConnection };

/** The steps share one route, so that the password never becomes a navigation parameter. */
export function SyncJoinSheet(): ReactElement {
  const runtime = useRuntime();
  const hasProfile = useQuery(isSetupComplete);
  const [step, setStep] = useState<Step>({ name: 'account' });

  function handleTested(connection: TestedConnection): void {
    setStep({ name: connection.keyIds.length > 0 ? 'enterCode' : 'newCode', connection });
  }

  function handleConnected(): boolean {
    void syncNow(runtime);
    if (!hasProfile) setStep({ name: 'download' });
    return hasProfile;
  }

  if (step.name === 'account') return <AccountStep onTested={handleTested} />;
  if (step.name === 'download') return <DownloadStep />;
  const { connection } = step;
  if (step.name === 'newCode') return <NewCodeStep connection={connection} onConnected={handleConnected} />;
  return (
    <EnterCodeStep
      connection={connection}
      onConnected={handleConnected}
      onStartOver={hasProfile ? () => setStep({ name: 'newCode', connection }) : undefined}
    />
  );
}
