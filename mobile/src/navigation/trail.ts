import { getStateFromPath } from '@react-navigation/native';
import type { Trail } from '../components/useGoBack';
import type { StackRoutes } from '../routes';
import { linking } from './linking';

const TAB_OF_AREA: Record<string, StackRoutes['Tabs']> = {
  staff: { screen: 'Store' },
  tools: { screen: 'Tools', params: { tool: 'portfolio' } },
};

/** For `staff/products/edit`: the Store tab, `staff` and `staff/products`. */
export function trailTo(path: string): Trail | undefined {
  const [root, ...steps] = path.replace(/\?.*/, '').split('/').filter(Boolean);
  const tab = TAB_OF_AREA[steps[0] ?? ''];
  if (!tab) return undefined;
  const above = steps.slice(1).flatMap((_step, index) => {
    const address = [root, ...steps.slice(0, index + 1)].join('/');
    const route = getStateFromPath(address, linking.config)?.routes.at(-1);
    return route && route.name !== 'Tabs' ? { name: route.name, params: route.params } : [];
  });
  return [{ name: 'Tabs', params: tab }, ...above];
}
