import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '../i18n/useWords';
import { useAppSelector } from '../store/hooks';
import { IconButton } from './ui/IconButton';

export function CartButton(): ReactElement {
  const navigation = useNavigation();
  const pieces = useAppSelector((state) => state.cart.lines.reduce((sum, line) => sum + line.qty, 0));
  return (
    <IconButton
      icon="bag-outline"
      label={useWords().t('common.cart')}
      badge={pieces}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
