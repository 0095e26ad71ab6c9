import { App } from '@yieldband/mobile/app/App';
import type { Services } from '@yieldband/mobile/services/services';
import { colors } from '@yieldband/shared/tokens';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, Row, Section } from './control-panel/controls';
import {
  applyDeviceSettings,
  loadDeviceSettings,
  saveDeviceSettings,
  type DeviceSettings,
} from './control-panel/device-settings';
import type { ObservedSqliteDriver } from './control-panel/observed-sqlite';
import { SettingControls } from './control-panel/SettingControls';
import { TagControls } from './control-panel/TagControls';
import type { Fakes } from './fakes';

// public/index.html has the same breakpoint and frame.
const WIDE_WINDOW_WIDTH = 800;

interface PreviewProps {
  services: Services;
  fakes: Fakes;
  sqlite: ObservedSqliteDriver;
  /** Makes the panel's handle transparent, for screenshots. */
  isHandleHidden: boolean;
}

/** The app with its control panel: beside it in a wide window, behind an edge handle otherwise. */
export function Preview({ services, fakes, sqlite, isHandleHidden }: PreviewProps): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [settings, setSettings] = useState<DeviceSettings | null>(null);
  const app = useMemo(() => <App services={services} />, [services]);

  useEffect(() => {
    void loadDeviceSettings().then((storedSettings) => {
      applyDeviceSettings(fakes, storedSettings);
      setSettings(storedSettings);
    });
  }, [fakes]);

  const changeSettings = useCallback(
    (changes: Partial<DeviceSettings>) => {
      applyDeviceSettings(fakes, changes);
      setSettings((current) => current && { ...current, ...changes });
      return saveDeviceSettings(changes);
    },
    [fakes],
  );

  useEffect(() => {
    // For e2e/support/control-panel.ts: the app's modals cover the panel and trap the focus.
    Object.assign(globalThis, { controlPanel: { fakes, sqlite, changeSettings } });
  }, [changeSettings, fakes, sqlite]);

  if (!settings) return null;

  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View style={isWide ? [styles.column, styles.frame] : styles.window}>{app}</View>
      {(isWide || isPanelOpen) && (
        <View testID="control-panel" style={isWide ? styles.column : styles.drawer}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.panel}>
            <TagControls fakes={fakes} sqlite={sqlite} />
            <SettingControls settings={settings} onChange={changeSettings} />
            <Section title="Database">
              <Row>
                <Chip text="Close open sessions" onPress={sqlite.closeOpenSessions} />
              </Row>
            </Section>
          </ScrollView>
        </View>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label={isPanelOpen ? 'Hide control panel' : 'Show control panel'}
          hitSlop={8}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={[styles.handle, isHandleHidden && styles.transparent]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    backgroundColor: colors.border,
  },
  column: { width: 390, height: '100%', maxHeight: 844 },
  frame: { overflow: 'hidden', borderRadius: 28, backgroundColor: colors.surface },
  drawer: { position: 'absolute', inset: 0, top: '45%', backgroundColor: colors.borderStrong },
  panel: { gap: 10, padding: 14 },
  handle: {
    position: 'absolute',
    top: '35%',
    right: 0,
    width: 14,
    height: 56,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.buttonSecondary,
  },
  transparent: { opacity: 0 },
});
