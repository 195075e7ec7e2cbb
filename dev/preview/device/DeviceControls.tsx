import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { PanelSection } from '../panel/PanelSection';
import { PanelSelect } from '../panel/PanelSelect';
import { PanelToggle } from '../panel/PanelToggle';
import { type DeviceSettings, deviceSettingsAtom } from './deviceSettings';

const PERMISSION_OPTIONS = [
  { value: 'requestable', label: 'Not asked yet' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

const CAMERA_OPTIONS = [
  ...PERMISSION_OPTIONS,
  { value: 'unavailable', label: 'No camera' },
] as const;

const AUTHORIZATION_OPTIONS = [
  { value: 'notDetermined', label: 'Not asked yet' },
  { value: 'authorized', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
  { value: 'unsupported', label: 'Unsupported' },
] as const;

const SENSOR_OPTIONS = [
  { value: 'working', label: 'Working' },
  { value: 'silent', label: 'Silent' },
  { value: 'missing', label: 'Missing' },
] as const;

export function DeviceControls(): ReactElement {
  const [settings, setSettings] = useAtom(deviceSettingsAtom);

  function updateSettings(changes: Partial<DeviceSettings>): void {
    setSettings({ ...settings, ...changes });
  }

  return (
    <PanelSection title="Permissions and phone">
      <PanelSelect
        label="Notifications"
        value={settings.notifications}
        options={PERMISSION_OPTIONS}
        onChange={notifications => updateSettings({ notifications })}
      />
      <PanelSelect
        label="Alarm permission"
        value={settings.authorization}
        options={AUTHORIZATION_OPTIONS}
        onChange={authorization => updateSettings({ authorization })}
      />
      <PanelSelect
        label="Camera permission"
        value={settings.camera}
        options={CAMERA_OPTIONS}
        onChange={camera => updateSettings({ camera })}
      />
      <PanelSelect
        label="Motion sensor"
        value={settings.motionSensor}
        options={SENSOR_OPTIONS}
        onChange={motionSensor => updateSettings({ motionSensor })}
      />
      <PanelToggle
        label="Low Power Mode"
        checked={settings.isPowerSaveMode}
        onChange={isPowerSaveMode => updateSettings({ isPowerSaveMode })}
      />
      <PanelToggle
        label="Volume at zero"
        checked={settings.volume === 0}
        onChange={isMuted => updateSettings({ volume: isMuted ? 0 : 1 })}
      />
      <PanelToggle
        label="Full-screen alarms allowed"
        checked={settings.canUseFullScreenIntent === true}
        onChange={canUseFullScreenIntent =>
          updateSettings({ canUseFullScreenIntent })
        }
      />
      <PanelToggle
        label="Battery restricted"
        checked={settings.isBatteryRestricted === true}
        onChange={isBatteryRestricted =>
          updateSettings({ isBatteryRestricted })
        }
      />
      <PanelToggle
        label="Do Not Disturb mutes alarms"
        checked={settings.isMutedByDoNotDisturb === true}
        onChange={isMutedByDoNotDisturb =>
          updateSettings({ isMutedByDoNotDisturb })
        }
      />
    </PanelSection>
  );
}
