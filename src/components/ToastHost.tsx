import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../contexts/runtime';
import { getToast, hideToast } from '../contexts/toast';
import { useQuery } from '../contexts/useQuery';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsStacked } from './theme';
import { Touchable } from './Touchable';

/** The toast's height plus half a button. */
const COVERED_HEIGHT = 76;
const TOAST_DURATION_MS = 3000;
const ACTIONABLE_TOAST_DURATION_MS = 8000;

/** Shows the current toast `bottomOffset` points above the bottom safe area or the keyboard. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const runtime = useRuntime();
  const toast = useQuery(getToast);
  const window = useWindowDimensions();
  const isStacked = useIsStacked();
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

  // Under the finger, Undo would take the next tap that is meant for the same button.
  const bottom = Math.max(insets.bottom, keyboardHeight) + bottomOffset;
  const touchHeight = window.height - bottom - toast.touchY;
  const coversTouch = touchHeight > 0 && touchHeight < COVERED_HEIGHT * window.fontScale;
  // At the bottom, an error would cover the form that failed to save.
  const isAtTop = coversTouch || toast.isError;
  const textTone = toast.isError ? 'onFill' : 'surface';
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ ...(isAtTop ? { top: insets.top + 8 } : { bottom }), pointerEvents: 'box-none' }}
    >
      <View
        role="status"
        className={cn(
          'min-h-13 w-full max-w-lg rounded-[26px] pl-5',
          toast.isError ? 'bg-danger' : 'bg-foreground',
          !isStacked && 'flex-row items-center gap-3',
        )}
      >
        {!isStacked && <Icon icon={toast.isError ? CircleAlert : Check} tone={textTone} />}
        <Text
          tone={textTone}
          className={cn('py-3', !isStacked && 'flex-1', (isStacked || !toast.action) && 'pr-5')}
        >
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable
            label={toast.action.label}
            onPress={toast.action.onPress}
            className={cn('justify-center px-5', isStacked ? 'self-end pb-3' : 'self-stretch')}
          >
            <Text variant="label" tone={textTone}>
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
