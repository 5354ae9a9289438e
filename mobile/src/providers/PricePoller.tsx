export { LivePrices as PricePoller } from './LivePrices';
