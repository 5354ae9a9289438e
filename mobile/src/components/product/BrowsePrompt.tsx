import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Empty } from '../ui/Empty';
import type { IconName } from '../ui/Icon';

/** An empty state whose way on is the catalogue. */
export function BrowsePrompt(prompt: { icon: IconName; message: string }): ReactElement {
  const navigation = useNavigation();
  const browse = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Catalogue' }));
  return <Empty {...prompt} action={{ label: useWords().t('catalogue.browse'), onPress: browse }} />;
}
