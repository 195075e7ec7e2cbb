import { type ReactElement, useState } from 'react';

import { loadState } from '../../../src/core/storage/loadState';
import type { FakeBillingService } from '../../billing/FakeBillingService';
import type { PreviewProps, PreviewServices } from '../createPreviewServices';
import { PanelButton } from '../panel/PanelButton';
import { PanelSection } from '../panel/PanelSection';
import { PanelSelect } from '../panel/PanelSelect';
import { PanelToggle } from '../panel/PanelToggle';

type StoreSettings = Pick<
  FakeBillingService,
  'purchaseOutcome' | 'isOffline' | 'canLoadPlans' | 'latencyMs'
>;

const OUTCOME_OPTIONS = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'pending', label: 'Awaits approval' },
  { value: 'unavailable', label: 'Is not available' },
  { value: 'failed', label: 'Fails' },
] as const;

const SLOW_LATENCY_MS = 15_000;

async function endPro({
  appLifecycle,
  billing,
  clock,
  keyValueStore,
}: PreviewServices): Promise<void> {
  const { state } = await loadState(keyValueStore);
  const { source, expiresAt } = state.entitlement;
  if (source === 'localTrial' && expiresAt !== null) {
    clock.moveTo(new Date(expiresAt));
  } else {
    billing.endPro();
  }
  appLifecycle.setState('foreground');
}

export function BillingControls({ services }: PreviewProps): ReactElement {
  const { appLifecycle, billing, logger } = services;
  const [settings, setSettings] = useState<StoreSettings>({ ...billing });

  function updateSettings(changes: Partial<StoreSettings>): void {
    Object.assign(billing, changes);
    setSettings({ ...settings, ...changes });
  }

  return (
    <PanelSection
      title="App store"
      description="During the Lifetime trial, End Pro moves the clock to the trial’s end."
    >
      <PanelSelect
        label="A purchase"
        value={settings.purchaseOutcome}
        options={OUTCOME_OPTIONS}
        onChange={purchaseOutcome => updateSettings({ purchaseOutcome })}
      />
      <PanelToggle
        label="Store offline"
        checked={settings.isOffline}
        onChange={isOffline => updateSettings({ isOffline })}
      />
      <PanelToggle
        label="Slow store"
        checked={settings.latencyMs > 0}
        onChange={isSlow =>
          updateSettings({ latencyMs: isSlow ? SLOW_LATENCY_MS : 0 })
        }
      />
      <PanelToggle
        label="Plans fail to load"
        checked={!settings.canLoadPlans}
        onChange={isFailing => updateSettings({ canLoadPlans: !isFailing })}
      />
      <PanelButton
        label="Cancel renewal"
        onClick={() => {
          billing.cancelRenewal();
          // On a phone, the user returns from the store's page to the app.
          appLifecycle.setState('foreground');
        }}
      />
      <PanelButton
        label="End Pro"
        onClick={() => {
          endPro(services).catch((error: unknown) =>
            logger.logError('Failed to end Pro', error),
          );
        }}
      />
    </PanelSection>
  );
}
