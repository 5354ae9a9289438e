// A phone has every screen installed. The web twin fetches them once Prices is drawn.
export { screenOf as lazyScreen } from './screens';
