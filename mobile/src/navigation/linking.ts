import { ITEM_ID_PATTERN, type ItemId } from '@gold-shop/core/prices/items';
import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { PushedRoute, StackRoutes } from '../routes';

// A link is typed by anyone; what it names ends up in API paths.
const itemId = (text: string): ItemId => (ITEM_ID_PATTERN.test(text) ? text : 'gram');
const recordId = (text: string): string => text.replace(/[^0-9a-f-]/gi, '');
const parse = {
  itemId,
  currency: (text: string) => (text === 'USD' ? 'USD' : 'TRY'),
  kind: (text: string) => (text === 'privacyNotice' ? text : 'saleTerms'),
  productId: recordId,
  copyOf: recordId,
  orderId: recordId,
};

const PUSHED_PATHS = {
  SignIn: 'sign-in',
  Account: 'account',
  PriceDetail: { path: 'prices/:itemId', parse },
  ShopWindow: 'board',
  Alarms: 'alarms',
  AlarmEdit: { path: 'alarms/edit', parse },
  HoldingEdit: 'tools/holding',
  Product: { path: 'products/:productId', parse },
  SizeGuide: { path: 'products/:productId/size-guide', parse },
  Favourites: 'favourites',
  Cart: 'cart',
  Checkout: 'checkout',
  AddressEdit: 'address',
  LegalText: { path: 'legal/:kind', parse },
  Payment: { path: 'orders/:orderId/payment', parse },
  PaymentResult: { path: 'orders/:orderId/result', parse },
  Orders: 'orders',
  Order: { path: 'orders/:orderId', parse },
  Staff: 'staff',
  PricePublish: 'staff/prices',
  PriceEdits: 'staff/prices/log',
  BoardRows: 'staff/rows',
  BoardRowEdit: { path: 'staff/rows/edit', parse },
  HistoryImport: 'staff/history',
  StaffProducts: 'staff/products',
  ProductEdit: { path: 'staff/products/edit', parse },
  ProductSheet: 'staff/products/spreadsheet',
  StaffOrders: 'staff/orders',
  StaffOrder: { path: 'staff/orders/:orderId', parse },
  OrderExport: 'staff/orders/export',
  ShopEdit: 'staff/store',
} satisfies Required<Omit<PathConfigMap<StackRoutes>, 'Tabs'>>;

export const PUSHED_ROUTES = Object.keys(PUSHED_PATHS) as PushedRoute[];

/** Each screen's address: /app/… in a browser, goldshop://app/… on a phone. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Prices: '', Catalogue: 'catalogue', Tools: 'tools', Store: 'store' } },
      ...PUSHED_PATHS,
    },
  },
};
