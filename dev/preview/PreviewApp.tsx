import { type ReactElement, useState } from 'react';

import { App } from '../../src/app/App';
import { createAppStore } from '../../src/atoms/servicesAtom';
import { LockScreen } from './alarm/LockScreen';
import { BillingControls } from './billing/BillingControls';
import { CameraControls } from './camera/CameraControls';
import type { PreviewProps } from './createPreviewServices';
import { ClockControls } from './device/ClockControls';
import { DeviceControls } from './device/DeviceControls';
import { FaultControls } from './device/FaultControls';
import { MotionControls } from './motion/MotionControls';
import { PanelButton } from './panel/PanelButton';
import { PanelSection } from './panel/PanelSection';
import { PreviewLayout } from './PreviewLayout';
import { HistoryControls } from './progress/HistoryControls';

function resetPreview(): void {
  localStorage.clear();
  window.parent.location.reload();
}

/** Each mount starts with a new store, as a new process does. */
function AppProcess({ services }: PreviewProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return <App store={store} />;
}

export function PreviewApp({ services }: PreviewProps): ReactElement {
  const [isRunning, setIsRunning] = useState(true);
  const [launchCount, setLaunchCount] = useState(1);

  function quitApp(): void {
    setIsRunning(false);
    services.alarmPlayer.stop();
  }

  function launchApp(): void {
    setLaunchCount(count => count + 1);
    setIsRunning(true);
  }

  return (
    <PreviewLayout
      panel={
        <>
          <ClockControls services={services} />
          <MotionControls services={services} />
          <CameraControls services={services} />
          <PanelSection title="App">
            <PanelButton
              label="Force-quit"
              disabled={!isRunning}
              onClick={quitApp}
            />
            <PanelButton
              label="Launch"
              disabled={isRunning}
              onClick={launchApp}
            />
            <PanelButton label="Reset everything" onClick={resetPreview} />
          </PanelSection>
          <DeviceControls />
          <BillingControls services={services} />
          <HistoryControls services={services} onRelaunch={launchApp} />
          <FaultControls />
        </>
      }
    >
      {isRunning ? (
        <AppProcess key={launchCount} services={services} />
      ) : (
        <LockScreen services={services} onLaunch={launchApp} />
      )}
    </PreviewLayout>
  );
}
