import { cn } from 'heroui-native/utils';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export function RowSeparator(): ReactElement {
  return <View className="mx-4 h-px bg-separator" />;
}

/** A card of rows with separators. A child must render a row: leave it out instead of returning null. */
export function RowGroup({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  return (
    <Card className={cn('gap-0 p-0', className)}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
