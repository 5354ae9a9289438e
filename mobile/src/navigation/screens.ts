import type { ComponentType } from 'react';
import type { PushedRoute, RouteProps } from '../routes';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AlarmEditScreen } from '../screens/alarms/AlarmEditScreen';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { BoardRowEditScreen } from '../screens/boardRows/BoardRowEditScreen';
import { BoardRowsScreen } from '../screens/boardRows/BoardRowsScreen';
import { CartScreen } from '../screens/cart/CartScreen';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { FavouritesScreen } from '../screens/catalogue/FavouritesScreen';
import { ProductScreen } from '../screens/catalogue/ProductScreen';
import { SizeGuideScreen } from '../screens/catalogue/SizeGuideScreen';
import { AddressEditScreen } from '../screens/checkout/AddressEditScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { LegalTextScreen } from '../screens/checkout/LegalTextScreen';
import { PaymentResultScreen } from '../screens/checkout/PaymentResultScreen';
import { PaymentScreen } from '../screens/checkout/PaymentScreen';
import { StaffOrderScreen } from '../screens/orderAdmin/StaffOrderScreen';
import { StaffOrdersScreen } from '../screens/orderAdmin/StaffOrdersScreen';
import { OrderExportScreen } from '../screens/orderExport/OrderExportScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { PriceDetailScreen } from '../screens/prices/PriceDetailScreen';
import { ShopWindowScreen } from '../screens/prices/window/ShopWindowScreen';
import { ProductEditScreen } from '../screens/productEdit/ProductEditScreen';
import { StaffProductsScreen } from '../screens/productEdit/StaffProductsScreen';
import { ProductSheetScreen } from '../screens/productSheet/ProductSheetScreen';
import { HistoryImportScreen } from '../screens/publish/HistoryImportScreen';
import { PriceEditsScreen } from '../screens/publish/PriceEditsScreen';
import { PricePublishScreen } from '../screens/publish/PricePublishScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { ShopEditScreen } from '../screens/shopEdit/ShopEditScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { HoldingEditScreen } from '../screens/tools/HoldingEditScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { guarded } from '../session/guarded';

const PUSHED: { [Name in PushedRoute]: ComponentType<RouteProps<Name>> } = {
  SignIn: SignInScreen,
  Account: guarded('customer', AccountScreen),
  PriceDetail: PriceDetailScreen,
  ShopWindow: ShopWindowScreen,
  Alarms: guarded('customer', AlarmsScreen),
  AlarmEdit: guarded('customer', AlarmEditScreen),
  HoldingEdit: HoldingEditScreen,
  Product: ProductScreen,
  SizeGuide: SizeGuideScreen,
  Favourites: guarded('customer', FavouritesScreen),
  Cart: CartScreen,
  Checkout: guarded('customer', CheckoutScreen),
  AddressEdit: guarded('customer', AddressEditScreen),
  LegalText: LegalTextScreen,
  Payment: guarded('customer', PaymentScreen),
  PaymentResult: guarded('customer', PaymentResultScreen),
  Orders: guarded('customer', OrdersScreen),
  Order: guarded('customer', OrderScreen),
  Staff: guarded('staff', StaffScreen),
  PricePublish: guarded('staff', PricePublishScreen),
  PriceEdits: guarded('staff', PriceEditsScreen),
  BoardRows: guarded('staff', BoardRowsScreen),
  BoardRowEdit: guarded('staff', BoardRowEditScreen),
  HistoryImport: guarded('staff', HistoryImportScreen),
  StaffProducts: guarded('staff', StaffProductsScreen),
  ProductEdit: guarded('staff', ProductEditScreen),
  ProductSheet: guarded('staff', ProductSheetScreen),
  StaffOrders: guarded('staff', StaffOrdersScreen),
  StaffOrder: guarded('staff', StaffOrderScreen),
  OrderExport: guarded('staff', OrderExportScreen),
  ShopEdit: guarded('staff', ShopEditScreen),
};

const TABS = { Catalogue: CatalogueScreen, Tools: ToolsScreen, Store: ShopScreen };

/** Every screen but Prices, which the app opens on. */
export type LazyRoute = PushedRoute | keyof typeof TABS;

export function screenOf(name: LazyRoute): ComponentType {
  return { ...PUSHED, ...TABS }[name] as ComponentType;
}
