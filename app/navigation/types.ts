import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import type { CheckedLine } from '@forepeak/domain/check/types';
import type { CartLine, ItemText } from '@forepeak/domain/requisition/schema';

import type { CachedFile } from '@app/transfer/files';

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
  Download: { hasPendingList: boolean } | undefined;
  InstallFile: { file: CachedFile };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddQuantity: { item: ItemSummary };
  HeaderEditor: undefined;
  /** Without `lineId`, it creates a non-catalogue line that starts with `text`. */
  LineEditor: { lineId?: string; text?: Partial<ItemText> };
  /** Asks for the quantity of a replacement that has another unit than the line. */
  ReplacementQuantity: { line: CartLine; replacement: ItemSummary };
  VesselEditor: undefined;
  CartQuantities: undefined;
  OrderFromHistory: undefined;
  OrderSizes: { subsectionId: string };
  Delivery: { requisitionId: string };
  DeliveryNote: { requisitionId: string; orderIndex: number; lineName: string; note: string };
  Restore: { file: CachedFile } | undefined;
  /** With `file`, the check starts at once, without the picker. */
  ImportFile: { file: CachedFile } | undefined;
  PasteList: undefined;
  ImportColumns: { reason: string } | undefined;
  ImportReport: undefined;
  ImportLine: { line: CheckedLine };
  ImportItemSearch: { line: CheckedLine };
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
