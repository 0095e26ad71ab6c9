import type { ReactNode } from 'react';

import { Chip, Input, Row, Section, Toggle } from './controls';
import type { DeviceSettings } from './device-settings';

const PRESET_LOADS = ['0.00', '0.50', '20.50'];
const PERMISSION_CHOICES = [
  ['requestable', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
] as const;

interface SettingControlsProps {
  settings: DeviceSettings;
  onChange: (changes: Partial<DeviceSettings>) => void;
}

export function SettingControls({ settings, onChange }: SettingControlsProps): ReactNode {
  const renderToggle = (label: string, key: keyof DeviceSettings & `is${string}`) => (
    <Toggle label={label} value={settings[key]} onChange={(value) => onChange({ [key]: value })} />
  );
  const renderPermission = (label: string, key: keyof DeviceSettings & `${string}Permission`) => (
    <Row label={label}>
      {PERMISSION_CHOICES.map(([status, text]) => (
        <Chip
          key={status}
          text={text}
          label={`${label} permission: ${text}`}
          isSelected={settings[key] === status}
          onPress={() => onChange({ [key]: status })}
        />
      ))}
    </Row>
  );

  return (
    <>
      <Section title="Phone">
        {renderToggle('Network off', 'isNetworkOff')}
        {renderToggle('NFC off', 'isNfcOff')}
        {renderToggle('Bluetooth off', 'isBluetoothOff')}
        {renderPermission('Camera', 'cameraPermission')}
        {renderPermission('Bluetooth', 'bluetoothPermission')}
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
        {renderToggle('Silent', 'isScaleSilent')}
        {renderToggle('Disconnected', 'isScaleDisconnected')}
      </Section>
    </>
  );
}
