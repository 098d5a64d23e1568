import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, useMemo } from 'react';
import { useStores } from '../../stores/useStores';
import { IconButton } from '../../ui/Button';
import { PALETTES, TYPE, useScheme, type Scheme } from '../../ui/theme';
import { BackupScreen } from '../backup/BackupScreen';
import { PhotoViewerScreen } from '../photos/PhotoViewerScreen';
import { PropertyFormScreen } from '../properties/PropertyFormScreen';
import { PropertyScreen } from '../properties/PropertyScreen';
import { RecordScreen } from '../records/detail/RecordScreen';
import { RecordFormScreen } from '../records/form/RecordFormScreen';
import { ReportScreen } from '../report/ReportScreen';
import { SearchScreen } from '../search/SearchScreen';
import { CrashBoundary } from '../shared/CrashBoundary';
import { ExportScreen } from '../spreadsheets/ExportScreen';
import { ImportScreen } from '../spreadsheets/ImportScreen';
import { TrendsScreen } from '../trends/TrendsScreen';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** For screens whose first row continues the header. */
const OPEN_HEADER = { headerShadowVisible: false };

const font = <const Weight,>(fontWeight: Weight) => ({ fontFamily: 'System', fontWeight });

function navigationTheme(scheme: Scheme): Theme {
  const { accent, ground, text, divider, danger } = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    fonts: { regular: font('400'), medium: font('500'), bold: font('600'), heavy: font('700') },
    colors: {
      primary: accent,
      background: ground,
      card: ground,
      text,
      border: divider,
      notification: danger,
    },
  };
}

export const RootNavigator = memo(function RootNavigator() {
  const { runQueriesAgain } = useStores();
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={({ navigation }) => ({
          headerTitleAlign: 'center',
          headerTitleStyle: TYPE.strong,
          headerLeft: () => (
            <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
          ),
        })}
        screenLayout={({ navigation, children }) => (
          <CrashBoundary onRetry={runQueriesAgain} onBack={() => navigation.goBack()}>
            {children}
          </CrashBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Stack.Screen name="Property" component={PropertyScreen} options={OPEN_HEADER} />
        <Stack.Screen name="PropertyForm" component={PropertyFormScreen} />
        <Stack.Screen
          name="Record"
          component={RecordScreen}
          getId={({ params }) => params.recordId}
        />
        <Stack.Screen
          name="RecordForm"
          component={RecordFormScreen}
          getId={({ params }) => params.draft.id}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ headerShown: false, animation: 'fade' }}
        />
        <Stack.Screen name="Search" component={SearchScreen} options={OPEN_HEADER} />
        <Stack.Screen name="Trends" component={TrendsScreen} />
        <Stack.Screen
          name="Report"
          component={ReportScreen}
          options={{ title: 'Report preview' }}
        />
        <Stack.Screen
          name="Backup"
          component={BackupScreen}
          options={{ title: 'Backup and restore' }}
        />
        <Stack.Screen
          name="SpreadsheetExport"
          component={ExportScreen}
          options={{ title: 'Export CSV' }}
        />
        <Stack.Screen
          name="SpreadsheetImport"
          component={ImportScreen}
          options={{ title: 'Import spreadsheet' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
