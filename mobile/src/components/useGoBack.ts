import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useContext } from 'react';

export type Trail = { name: string; params?: object }[];

/** The screens that lead to an address, where they are not just the Prices tab. */
export const TrailFinder = createContext<(path: string) => Trail | undefined>(() => undefined);

/** Leaves the screen. One that a link or a reload opened goes to the screen that would have led to it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { path } = useRoute();
  const trailTo = useContext(TrailFinder);
  return () => {
    const routes = path !== undefined && navigation.getState()?.index === 1 ? trailTo(path) : undefined;
    if (routes) navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    else if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Tabs');
  };
}
