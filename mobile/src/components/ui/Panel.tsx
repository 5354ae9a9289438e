import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

export function Rule({ upright }: { upright?: boolean }): ReactElement {
  return (
    <View
      style={[
        upright ? { width: 1, alignSelf: 'stretch' } : { height: 1 },
        { backgroundColor: usePalette().rule },
      ]}
    />
  );
}

/** A card with a hairline edge. `flush` leaves the padding to its rows. */
export function Panel({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactElement {
  const { card, rule } = usePalette();
  const frame = { backgroundColor: card, borderColor: rule, borderWidth: 1, borderRadius: RADIUS.panel };
  return (
    <View
      style={[frame, flush ? { overflow: 'hidden' } : { padding: SPACE.lg, gap: SPACE.md }, style]}
      {...rest}
    />
  );
}

/** A panel of rows with a hairline between each two. */
export function Ledger({ children }: PropsWithChildren): ReactElement {
  return (
    <Panel flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}
