import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SearchField } from '../domain/search/searchIndex';

export type HomeTabParams = {
  Appliances: undefined;
  Reminders: undefined;
  Settings: undefined;
};

/** A `matched…` parameter names the search result that the tab scrolls to and marks. */
export type DetailTabParams = {
  Info: { matchedField?: SearchField } | undefined;
  Parts: { matchedId?: string } | undefined;
  Timeline: { matchedId?: string } | undefined;
  Files: undefined;
};

export interface NewApplianceParams {
  /** The appliance to duplicate. */
  sourceApplianceId?: string;
}

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Search: undefined;
  ApplianceDetail: { applianceId: string } & Partial<NavigatorScreenParams<DetailTabParams>>;
  ApplianceReminders: { applianceId: string };
  About: undefined;
  FontLicences: undefined;
  AttachmentViewer: { attachmentId: string };

  ApplianceEditor: { applianceId?: string } & NewApplianceParams;
  PartEditor: { applianceId: string; partId?: string };
  EventEditor: { applianceId: string; eventId?: string };
  ReminderEditor: { applianceId?: string; reminderId?: string };
  ShareSummary: { applianceId: string };
  ImportCsv: undefined;

  ApplianceMenu: { applianceId: string; applianceName: string };
  ExportPdf: { applianceId: string };
  InventoryPdf: undefined;
  CreateBackup: undefined;
  RestoreBackup: undefined;
  /** With `editorParams`, a successful unlock continues to the appliance editor. */
  Unlock: { editorParams?: NewApplianceParams } | undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type DetailTabProps<Name extends keyof DetailTabParams> = BottomTabScreenProps<
  DetailTabParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
