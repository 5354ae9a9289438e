import type { Currency, ItemId } from '@gold-shop/core/prices/items';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TOOLS = ['converter', 'calculator', 'portfolio'] as const;
export type Tool = (typeof TOOLS)[number];

export type TabRoutes = {
  Prices: undefined;
  Catalogue: undefined;
  Tools: { tool?: Tool } | undefined;
  Store: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Account: undefined;

  PriceDetail: { itemId: ItemId; currency?: Currency };
  ShopWindow: undefined;
  Alarms: undefined;
  AlarmEdit: { alarmId?: string; itemId?: ItemId; currency?: Currency } | undefined;
  HoldingEdit: { holdingId?: string } | undefined;

  Product: { productId: string; sizeId?: string };
  SizeGuide: { productId: string };
  Favourites: undefined;

  Cart: undefined;
  Checkout: undefined;
  AddressEdit: { addressId?: string } | undefined;
  LegalText: { kind: 'saleTerms' | 'privacyNotice'; orderId?: string };
  Payment: { orderId: string };
  PaymentResult: { orderId: string };
  Orders: undefined;
  Order: { orderId: string };

  Staff: undefined;
  PricePublish: undefined;
  PriceEdits: undefined;
  BoardRows: undefined;
  BoardRowEdit: { itemId?: ItemId } | undefined;
  HistoryImport: undefined;
  StaffProducts: { only?: 'sold_out' | 'hidden' | 'unorderable' } | undefined;
  ProductEdit: { productId?: string; copyOf?: string } | undefined;
  ProductSheet: undefined;
  StaffOrders: { queue?: string } | undefined;
  StaffOrder: { orderId: string };
  OrderExport: undefined;
  ShopEdit: { focus?: 'saleTerms' } | undefined;
};

export type PushedRoute = Exclude<keyof StackRoutes, 'Tabs'>;
export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // React Navigation types useNavigation() through this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
