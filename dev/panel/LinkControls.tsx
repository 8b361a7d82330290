import type { ReactElement } from 'react';

import { Text } from '../../src/components/Text';
import { PanelChoice, PanelSection, type PanelProps } from './controls';

export function LinkControls({ ports: { linkOpener } }: PanelProps): ReactElement {
  return (
    <>
      <PanelChoice
        title="Phone, mail and maps apps"
        values={['installed', 'missing']}
        initialValue={linkOpener.hasHandler ? 'installed' : 'missing'}
        onChange={(state) => {
          linkOpener.hasHandler = state === 'installed';
        }}
      />
      <PanelSection title="Last opened link">
        <Text variant="secondary" className="shrink">
          {linkOpener.openedUrls.at(-1) ?? 'none'}
        </Text>
      </PanelSection>
    </>
  );
}
