import { roundTo } from '@gold-shop/core/common/decimal';
import { useState, type ReactElement } from 'react';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';
import { Column } from '../ui/Stack';

interface FollowingFieldProps extends Omit<NumberFieldProps, 'value'> {
  /** Undefined until the person types here. */
  typed: number | null | undefined;
  follows: number | undefined;
}

/** Half a row that shows the live figure until it is typed in. It does not change while it has the focus. */
export function FollowingField({ typed, follows, ...field }: FollowingFieldProps): ReactElement {
  const [heldStill, setHeldStill] = useState<number | null>();
  const shown = [typed, heldStill, follows].find((candidate) => candidate !== undefined) ?? null;
  return (
    <Column grow>
      <NumberField
        {...field}
        // A feed may send more decimals than a person can type.
        value={shown && roundTo(shown, field.places)}
        onFocus={() => setHeldStill(follows ?? null)}
        onBlur={() => {
          setHeldStill(undefined);
          field.onBlur?.();
        }}
        onChange={(next) => {
          setHeldStill(undefined);
          field.onChange(next);
        }}
      />
    </Column>
  );
}
