import type { ReactElement } from 'react';

import { PURCHASE_OUTCOMES } from '../fakes/FakeBilling';
import { CONNECTION_MODES } from '../fakes/FakeConnection';
import { PanelButton, PanelChoice, PanelSection, type PanelProps } from './controls';

export function BillingControls({ ports: { billing } }: PanelProps): ReactElement {
  return (
    <>
      <PanelChoice
        title="Store connection"
        values={CONNECTION_MODES}
        initialValue={billing.connection.mode}
        onChange={(mode) => {
          billing.connection.mode = mode;
        }}
      />
      <PanelChoice
        title="Next purchase"
        values={PURCHASE_OUTCOMES}
        initialValue={billing.purchaseOutcome}
        onChange={(outcome) => {
          billing.purchaseOutcome = outcome;
        }}
      />
      <PanelSection title="Store account">
        <PanelButton label="Confirm a purchase" onPress={() => billing.confirmPurchase()} />
      </PanelSection>
    </>
  );
}
