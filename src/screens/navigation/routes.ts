import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReminderFilter } from '../../db/reminders';
import type { Draft } from '../../domain/records/draft';

export type TabRoutes = {
  Dashboard: undefined;
  Properties: undefined;
  Reminders: Omit<ReminderFilter, 'propertyId'> | undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `roomId` narrows the timeline. */
  Property: { propertyId: string; roomId?: string };
  PropertyForm: { propertyId?: string };
  Record: { recordId: string };
  /** `recovered` marks a draft from before the app was killed. */
  RecordForm: { draft: Draft; recovered?: boolean };
  PhotoViewer: { recordId: string; photoId: string };
  Search: undefined;
  Trends: { propertyId?: string };
  Report: { propertyId?: string };
  Backup: undefined;
  SpreadsheetExport: { propertyId?: string };
  SpreadsheetImport: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
