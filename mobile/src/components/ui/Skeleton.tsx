import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Ledger } from './Panel';
import { Column, Row } from './Stack';

export function Bone({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, RADIUS.panel),
        backgroundColor: usePalette().sunken,
      }}
    />
  );
}

/** The shape of a ledger that is still loading. */
export function LedgerBones({ rows = 4 }: { rows?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label={useWords().t('common.loading')} accessible>
      <Ledger>
        {Array.from({ length: rows }, (_, row) => (
          <Row key={row} style={{ padding: SPACE.lg }}>
            <Column grow gap="sm">
              <Bone width="55%" />
              <Bone width="30%" height={10} />
            </Column>
            <Bone width={72} />
          </Row>
        ))}
      </Ledger>
    </View>
  );
}
