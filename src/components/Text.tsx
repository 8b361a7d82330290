import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { bindNumbers } from '../lib/bindNumbers';
import { TEXT_CLASSES, type TextTone } from './theme';

interface VariantStyle {
  className: string;
  tone?: TextTone;
  maxFontScale: number;
}

const VARIANTS = {
  hero: { className: 'text-4xl font-bold tabular-nums tracking-tight', maxFontScale: 1.25 },
  title: { className: 'text-3xl font-bold tracking-tight', maxFontScale: 1.25 },
  stat: { className: 'text-2xl font-bold tabular-nums', maxFontScale: 1.5 },
  heading: { className: 'text-xl font-semibold', maxFontScale: 1.6 },
  /** A heading between two header buttons, which leave it little width. */
  barTitle: { className: 'text-lg font-semibold', maxFontScale: 1.15 },
  label: { className: 'text-base font-semibold', maxFontScale: 2 },
  body: { className: 'text-base font-normal', maxFontScale: 2 },
  caption: { className: 'text-sm font-semibold', maxFontScale: 2 },
  secondary: { className: 'text-sm font-normal', tone: 'muted', maxFontScale: 2 },
  /** Chart axes and tab labels, which have a fixed width and a spoken equivalent. */
  axis: { className: 'text-xs font-normal', tone: 'muted', maxFontScale: 1 },
} satisfies Record<string, VariantStyle>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone, className, children, ...props }: TextProps): ReactElement {
  const style: VariantStyle = VARIANTS[variant];
  return (
    <NativeText
      className={cn(style.className, TEXT_CLASSES[tone ?? style.tone ?? 'foreground'], className)}
      maxFontSizeMultiplier={style.maxFontScale}
      {...props}
    >
      {/* Selectable text stays as it is, because the patient can copy it. */}
      {typeof children === 'string' && !props.selectable ? bindNumbers(children) : children}
    </NativeText>
  );
}
