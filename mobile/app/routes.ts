import type { StackScreenProps } from '@react-navigation/stack';

export type RouteParameters = {
  SignIn: undefined;
  RenewSignIn: undefined;
  SessionSetup: undefined;
  Capture: { sessionId: string };
  SessionEntries: { sessionId: string };
  EditEntry: { entryId: string };
  MoveEntries: { sessionId: string };
  CrewClock: undefined;
  History: undefined;
  SyncCenter: undefined;
  Settings: undefined;
  ScalePairing: undefined;
  TagLink: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = StackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RouteParameters {}
  }
}
