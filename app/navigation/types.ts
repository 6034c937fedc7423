import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The screens inside the tabs. Each tab's stack has its own first screen and shares the rest. */
export type TabStackParamList = {
  Home: undefined;
  Search: { shouldFocus: boolean } | undefined;
  Cart: undefined;
  SectionList: { id: string };
  SubsectionList: { id: string };
  ItemList: { id: string };
  ItemDetail: { code: string };
  Settings: undefined;
  OfflineImages: undefined;
  Requisitions: undefined;
  ExportedFiles: undefined;
};

export type TabParamList = {
  CatalogueTab: NavigatorScreenParams<TabStackParamList> | undefined;
  SearchTab: NavigatorScreenParams<TabStackParamList> | undefined;
  CartTab: NavigatorScreenParams<TabStackParamList> | undefined;
};

export type RootStackParamList = {
  Download: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddQuantity: { code: string; name: string; unit: string };
  HeaderEditor: undefined;
  /** Without `lineId`, it creates a non-catalogue line. */
  LineEditor: { lineId?: string; description?: string };
  VesselEditor: undefined;
  CartQuantities: undefined;
  OrderFromHistory: undefined;
  Delivery: { requisitionId: string };
  DeliveryNote: { requisitionId: string; orderIndex: number; lineName: string; note: string };
  Restore: undefined;
  ImportFile: undefined;
  PasteList: undefined;
  ImportReport: undefined;
  ImportLine: { lineId: number };
  ImportItemSearch: { lineId: number };
  ImageViewer: { title: string; imageKeys: string[]; initialIndex: number };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<TabStackParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

/** The `navigation` object of a component outside the tabs. */
export type RootNavigation = RootScreenProps<keyof RootStackParamList>['navigation'];

/** The `navigation` object of a component inside a tab. */
export type TabNavigation = TabScreenProps<keyof TabStackParamList>['navigation'];
