import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** The back office has its own stack, so it does not use the app's global route types. */
export type BackOfficeRoutes = {
  ContentList: { kind: string };
  ContentEditor: { kind: string; contentId: string };
  Reports: undefined;
};

export type BackOfficeScreenProps<Name extends keyof BackOfficeRoutes> = NativeStackScreenProps<
  BackOfficeRoutes,
  Name
>;
export type BackOfficeNavigator = NativeStackNavigationProp<BackOfficeRoutes>;
