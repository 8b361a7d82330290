import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../contexts/runtime';
import { getToast, hideToast } from '../contexts/toast';
import { useQuery } from '../contexts/useQuery';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 3000;
const ACTIONABLE_TOAST_DURATION_MS = 8000;

/** Shows the current toast `bottomOffset` points above the bottom safe area or the keyboard. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const runtime = useRuntime();
  const toast = useQuery(getToast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? ACTIONABLE_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => hideToast(runtime), durationMs);
    return () => clearTimeout(timer);
  }, [runtime, toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ bottom: Math.max(insets.bottom, keyboardHeight) + bottomOffset, pointerEvents: 'box-none' }}
    >
      <View
        role="status"
        className="min-h-13 w-full max-w-lg flex-row items-center gap-3 rounded-[26px] bg-foreground pl-5"
      >
        <Icon icon={toast.isError ? CircleAlert : Check} tone="surface" />
        <Text tone="surface" className="flex-1 py-3 pr-2">
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable
            label={toast.action.label}
            onPress={toast.action.onPress}
            className="justify-center self-stretch px-5"
          >
            <Text variant="label" tone="surface">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
