import type { ReactNode } from 'react';

import { Chip, Input, Row, Section, Toggle } from './controls';
import type { DeviceSettings } from './device-settings';

const PRESET_LOADS = ['0.00', '0.50', '20.50'];
const PERMISSION_CHOICES = [
  ['requestable', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
] as const;
const BLUETOOTH_CHOICES = [
  ['on', 'On'],
  ['off', 'Off'],
  ['unsupported', 'Unsupported'],
] as const;
const SCAN_CHOICES = [
  [null, 'OK'],
  ['failed', 'Fails'],
  ['locationOff', 'Location off'],
] as const;
const DISK_CHOICES = [
  ['normal', 'OK'],
  ['stalled', 'Stalled'],
  ['unreadable', 'Unreadable'],
  ['full', 'Full'],
] as const;

interface SettingControlsProps {
  settings: DeviceSettings;
  onChange: (changes: Partial<DeviceSettings>) => void;
}

export function SettingControls({ settings, onChange }: SettingControlsProps): ReactNode {
  const renderToggle = (label: string, key: keyof DeviceSettings & `is${string}`) => (
    <Toggle label={label} value={settings[key]} onChange={(value) => onChange({ [key]: value })} />
  );
  const renderChoices = <Key extends keyof DeviceSettings>(
    label: string,
    key: Key,
    choices: readonly (readonly [value: DeviceSettings[Key], text: string])[],
  ) => (
    <Row label={label}>
      {choices.map(([value, text]) => (
        <Chip
          key={text}
          text={text}
          label={`${label}: ${text}`}
          isSelected={settings[key] === value}
          onPress={() => onChange({ [key]: value })}
        />
      ))}
    </Row>
  );

  return (
    <>
      <Section title="Phone">
        {renderToggle('Network off', 'isNetworkOff')}
        {renderToggle('NFC off', 'isNfcOff')}
        {renderChoices('Bluetooth', 'bluetoothState', BLUETOOTH_CHOICES)}
        {renderChoices('Camera permission', 'cameraPermission', PERMISSION_CHOICES)}
        {renderChoices('Bluetooth permission', 'bluetoothPermission', PERMISSION_CHOICES)}
      </Section>
      <Section title="Scale: Platform 150 kg">
        <Row>
          <Input
            label="Load in kg"
            value={settings.scaleLoad}
            onChange={(scaleLoad) => onChange({ scaleLoad })}
          />
          {PRESET_LOADS.map((scaleLoad) => (
            <Chip
              key={scaleLoad}
              text={scaleLoad}
              label={`Load ${scaleLoad} kg`}
              onPress={() => onChange({ scaleLoad })}
            />
          ))}
        </Row>
        {renderToggle('Unstable', 'isScaleUnstable')}
        {renderToggle('Overloaded', 'isScaleOverloaded')}
        {renderToggle('Tared on the scale', 'isScaleNet')}
        {renderToggle('MT-SICS format', 'isScaleMtSics')}
        {renderToggle('Silent', 'isScaleSilent')}
        {renderToggle('Disconnected', 'isScaleDisconnected')}
      </Section>
      <Section title="Faults">
        {renderChoices('Scan', 'scanFailure', SCAN_CHOICES)}
        {renderChoices('Disk', 'diskState', DISK_CHOICES)}
        {renderToggle('Camera crashes', 'isCameraCrashing')}
      </Section>
    </>
  );
}
