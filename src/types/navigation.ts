import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigationContainerRef,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Ref } from 'react';

import type { AvoidableHazardType, Coordinate } from './api';

export type TabParamList = {
  Map: undefined;
  Notices: undefined;
  Safety: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  FacilitySearch: undefined;
  FacilityDetail: { facilityId: string };
  HazardCheck: { point: Coordinate; pointLabel?: string };

  Route: { facilityId: string; avoidHazardType?: AvoidableHazardType };
  Compass: { facilityId: string; routePath?: Coordinate[] };
  Ar: { facilityId?: string };

  NoticeDetail: { noticeId: string };
  AlertSetup: undefined;
  WatchPlaceForm: { watchAreaId?: string };

  StatusHistory: undefined;
  ContactForm: { contactId?: string };
  ContactDetail: { contactId: string };
  CheckLogForm: { contactId: string };

  About: undefined;
  Privacy: undefined;
};

export type NavigationRef = Ref<NavigationContainerRef<RootStackParamList>>;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
