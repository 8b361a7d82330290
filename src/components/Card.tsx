import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: CardProps): ReactElement {
  return <Surface className={cn('gap-3', className)}>{children}</Surface>;
}
