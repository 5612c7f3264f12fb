import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { FONTS } from '../../config/theme';
import { BackupScreen } from '../backup/BackupScreen';
import { PurchaseScreen } from '../billing/PurchaseScreen';
import { CustomProductScreen } from '../catalog/CustomProductScreen';
import { ProductDetailScreen } from '../catalog/ProductDetailScreen';
import { ProductPickerScreen } from '../catalog/ProductPickerScreen';
import { FeedbackFormScreen } from '../feedback/FeedbackFormScreen';
import { FeedbackReportsScreen } from '../feedback/FeedbackReportsScreen';
import { DeletedLogsScreen } from '../history/DeletedLogsScreen';
import { ExportLogsScreen } from '../history/ExportLogsScreen';
import { LogFilterScreen } from '../history/LogFilterScreen';
import { LoadChecklistScreen } from '../loads/LoadChecklistScreen';
import { LogScreen } from '../logs/LogScreen';
import { NewLogScreen } from '../logs/NewLogScreen';
import { FormProductsScreen } from '../mix/FormProductsScreen';
import { PrecautionDetailScreen } from '../mix/PrecautionDetailScreen';
import { RecordFormScreen } from '../records/RecordFormScreen';
import { CreditsScreen } from '../settings/CreditsScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { ProfileScreen } from '../settings/ProfileScreen';
import { ShareLogScreen } from '../sharing/ShareLogScreen';
import { ShareSheetScreen } from '../sharing/ShareSheetScreen';
import { SheetEditorScreen } from '../sheets/SheetEditorScreen';
import { SheetImportScreen } from '../sheets/SheetImportScreen';
import { DeferredMount } from '../ui/Deferred';
import { WeatherFormScreen } from '../weather/WeatherFormScreen';
import { HeaderBackButton } from './Header';
import type { StackParamList } from './routes';
import { SCREEN_TITLES } from './screenTitles';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONTS.semiBold, fontSize: 18 },
  headerLeft: () => <HeaderBackButton icon="chevron-left" label="Back" />,
};

// Not `presentation: 'modal'`: iOS cannot show the app's dialogs above a native modal screen.
const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  headerLeft: () => <HeaderBackButton icon="close" label="Close" />,
};

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <DeferredMount>{children}</DeferredMount>}
      screenOptions={({ route }) => ({ ...DEFAULT_OPTIONS, title: SCREEN_TITLES[route.name] })}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />

      <Stack.Screen name="ProductPicker" component={ProductPickerScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="CustomProduct" component={CustomProductScreen} />
      <Stack.Screen name="FormProducts" component={FormProductsScreen} />
      <Stack.Screen name="PrecautionDetail" component={PrecautionDetailScreen} />
      <Stack.Screen name="FeedbackForm" component={FeedbackFormScreen} />
      <Stack.Screen name="FeedbackReports" component={FeedbackReportsScreen} />

      <Stack.Screen name="SheetEditor" component={SheetEditorScreen} />
      <Stack.Screen name="ShareSheet" component={ShareSheetScreen} />
      <Stack.Screen name="SheetImport" component={SheetImportScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="LoadChecklist" component={LoadChecklistScreen} options={TASK_OPTIONS} />

      <Stack.Screen name="NewLog" component={NewLogScreen} />
      <Stack.Screen name="Log" component={LogScreen} />
      <Stack.Screen name="RecordForm" component={RecordFormScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="WeatherForm" component={WeatherFormScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="ShareLog" component={ShareLogScreen} />
      <Stack.Screen name="LogFilter" component={LogFilterScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="ExportLogs" component={ExportLogsScreen} />
      <Stack.Screen name="DeletedLogs" component={DeletedLogsScreen} />

      <Stack.Screen name="Purchase" component={PurchaseScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
