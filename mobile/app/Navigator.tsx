import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { colors } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CaptureScreen } from '../components/capture/CaptureScreen';
import { CrewClockScreen } from '../components/crew-clock/CrewClockScreen';
import { EditEntryScreen } from '../components/entries/EditEntryScreen';
import { MoveEntriesScreen } from '../components/entries/MoveEntriesScreen';
import { SessionEntriesScreen } from '../components/entries/SessionEntriesScreen';
import { HistoryScreen } from '../components/history/HistoryScreen';
import { ScalePairingScreen } from '../components/scale/ScalePairingScreen';
import { SessionSetupScreen } from '../components/session-setup/SessionSetupScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { SignInScreen } from '../components/sign-in/SignInScreen';
import { SyncCenterScreen } from '../components/sync/SyncCenterScreen';
import { TagLinkScreen } from '../components/tag-link/TagLinkScreen';
import { useAppSelector } from '../store/hooks';
import type { RouteParameters } from './routes';

const Stack = createStackNavigator<RouteParameters>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };

export function Navigator(): ReactNode {
  const supervisorId = useAppSelector((state) => state.auth.supervisor?.id);
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {supervisorId === undefined ? (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        ) : (
          // The key discards the open screens when another supervisor signs in over this one.
          <Stack.Group navigationKey={supervisorId}>
            <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="SessionEntries" component={SessionEntriesScreen} />
            <Stack.Screen name="EditEntry" component={EditEntryScreen} />
            <Stack.Screen name="MoveEntries" component={MoveEntriesScreen} />
            <Stack.Screen name="CrewClock" component={CrewClockScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="SyncCenter" component={SyncCenterScreen} />
            <Stack.Screen name="ScalePairing" component={ScalePairingScreen} />
            <Stack.Screen name="TagLink" component={TagLinkScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="RenewSignIn" component={SignInScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
