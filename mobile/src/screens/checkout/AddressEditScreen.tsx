import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AddressEditScreen(): ReactElement {
  return <Screen title="AddressEdit" />;
}
