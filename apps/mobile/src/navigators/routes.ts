import type { NavigatorScreenParams } from '@react-navigation/native';

import type { GuideShelf } from '../content/articles';

export type WeekSection = 'body' | 'recommendations';

export type TodayStackParamList = {
  Home: undefined;
  /** `section` is the part to scroll to. */
  WeekDetail: { week: number; section?: WeekSection };
};

export type GuidesStackParamList = {
  GuidesHome: undefined;
  GuideShelf: { shelf: GuideShelf };
};

export type TabParamList = {
  Today: NavigatorScreenParams<TodayStackParamList> | undefined;
  Guides: NavigatorScreenParams<GuidesStackParamList> | undefined;
  Exercise: undefined;
  Track: undefined;
  Photos: undefined;
};

export type TabName = keyof TabParamList;

/** Without `pregnancyId` a screen shows the current pregnancy. */
type HistoryParams = { pregnancyId?: string } | undefined;

export type RootStackParamList = {
  /** Someone who has just deleted her data may have had a loss, so she sees no baby. */
  Welcome: { isAfterDeletion: boolean };
  Dates: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Article: { articleId: string };
  UrgentHelp: undefined;
  RoutinePlayer: { routineId: string };
  KickCounter: HistoryParams;
  Weight: { pregnancyId?: string; shouldOpenForm?: boolean } | undefined;
  Contractions: HistoryParams;
  PhotoViewer: { photoId: string };
  Restore: undefined;
  Settings: undefined;
  PregnancyHistory: { pregnancyId: string };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
