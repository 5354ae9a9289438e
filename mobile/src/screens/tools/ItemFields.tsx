import type { BoardRow, ItemId } from '@gold-shop/core/prices/items';
import { quantityPlaces, type AmountProblem } from '@gold-shop/core/tools/quantities';
import type { ReactElement } from 'react';
import { problemText } from '../../components/failureText';
import type { NumberFieldProps } from '../../components/ui/NumberField';
import { SelectField } from '../../components/ui/SelectField';
import { useWords, type Words } from '../../i18n/useWords';
import { useRowOptions } from '../../store/priceHooks';
import { unitText } from './figureTexts';
import { usePriceWarning } from './toolPrices';

interface ItemFieldProps {
  value: ItemId;
  onChange(itemId: ItemId): void;
  spokenLabel?: string;
}

export function ItemField(props: ItemFieldProps): ReactElement {
  const { t } = useWords();
  return (
    <SelectField
      {...props}
      label={t('tools.item')}
      options={useRowOptions(props.value)}
      hint={usePriceWarning(props.value)}
    />
  );
}

/** What makes a number field take a quantity of this item. */
export function quantityField(
  words: Words,
  row: BoardRow,
): Pick<NumberFieldProps, 'label' | 'places' | 'suffix'> {
  return {
    label: words.t('tools.quantity'),
    places: quantityPlaces(row),
    suffix: unitText(words, row),
  };
}

/** For a field that is checked at each key. It reports unreadable text by itself, and lets a lone "," pass. */
export function limitText(words: Words, problem: AmountProblem | undefined): string | undefined {
  return problem && problem.problem !== 'not_a_number' ? problemText(words, problem) : undefined;
}
