import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Product } from '../../services/catalog/productSchema';
import type { ProgressOwner } from '../../services/loads/saveLoadProgress';
import type { Log } from '../../services/logs/logSchema';
import type { PrecautionMatch } from '../../services/mix/findPrecautions';
import type { SheetDraft } from '../../services/sheets/sheetFormValues';
import type { SheetPlan } from '../../services/sheets/sheetSchema';

/** The current mix, or the products of the open sheet or record form. */
export type ProductListName = 'mix' | 'form';

export type TabParamList = {
  Mix: undefined;
  Sheets: undefined;
  Logs: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ProductPicker: { listName: ProductListName };
  ProductDetail: { product: Product; listName: ProductListName };
  /** Edits `baseProduct` if it is custom, and copies it otherwise. */
  CustomProduct: { listName: ProductListName; baseProduct?: Product; name?: string };
  FormProducts: undefined;
  PrecautionDetail: { match: PrecautionMatch };
  FeedbackForm: undefined;
  FeedbackReports: undefined;

  /** With `draft`, the sheet is new and `sheetId` is the id that it will get. */
  SheetEditor: { sheetId: string; draft?: SheetDraft };
  ShareSheet: { sheetId: string };
  SheetImport: { plan: SheetPlan };
  LoadChecklist: { source: ProgressOwner };

  NewLog: { isPastJob: boolean };
  Log: { logId: string };
  /** `finish` shows only the details that are still unknown. For `past`, `log` is not yet saved. */
  RecordForm: { log: Log; mode: 'finish' | 'edit' | 'past' };
  WeatherForm: { log: Log };
  ShareLog: { log: Log };
  LogFilter: undefined;
  ExportLogs: undefined;
  DeletedLogs: undefined;

  Purchase: undefined;
  Profile: undefined;
  Backup: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** Stack actions dispatched from a tab's screen bubble up to the root stack. */
export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
