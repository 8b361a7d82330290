import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { startHandOff, type HandOffKind } from '../../services/careTeam.service';

export type HandOff = Record<HandOffKind, (value: string) => void>;

/** Opens the phone, mail or maps app. When that fails, a sheet shows the value to copy. */
export function useHandOff(): HandOff {
  const runtime = useRuntime();
  const navigator = useNavigator();

  function createHandler(kind: HandOffKind): (value: string) => void {
    return (value) => {
      startHandOff(runtime, kind, value).catch(() => navigator.open('HandOffFailed', { kind, value }));
    };
  }

  return {
    call: createHandler('call'),
    email: createHandler('email'),
    directions: createHandler('directions'),
  };
}
