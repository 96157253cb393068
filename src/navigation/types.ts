import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AdminParams } from './areas/admin';
import type { AuthParams } from './areas/auth';
import type { ChatParams } from './areas/chat';
import type { GuideParams } from './areas/guide';
import type { GymsParams } from './areas/gyms';
import type { MatchingParams } from './areas/matching';
import type { PacksParams, PackTab } from './areas/packs';
import type { ProfileParams } from './areas/profile';
import type { SafetyParams } from './areas/safety';
import type { SessionsParams } from './areas/sessions';

export type TabParams = {
  Home: undefined;
  Discover: undefined;
  Pack: { tab?: PackTab } | undefined;
  Chats: undefined;
  Sessions: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AdminParams &
  AuthParams &
  ChatParams &
  GuideParams &
  GymsParams &
  MatchingParams &
  PacksParams &
  ProfileParams &
  SafetyParams &
  SessionsParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
