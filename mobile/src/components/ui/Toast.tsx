import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../platform/keyboard';
import { RADIUS, SPACE } from '../../theme/metrics';
import { OnBand, usePalette } from '../../theme/PaletteContext';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Txt } from './Txt';

export interface ToastMessage {
  text: string;
  failed?: boolean;
  action?: Action;
}

// Clears the tab capsule and a pinned bar.
const LIFT = 104;

export function Toast({
  message: { text, failed, action },
  onDone,
}: {
  message: ToastMessage;
  onDone(): void;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { band, outline } = usePalette();
  const act = (): void => {
    onDone();
    action?.onPress();
  };
  return (
    <AboveKeyboard style={[styles.host, { bottom: bottom + LIFT }]}>
      <OnBand>
        <Row
          gap="md"
          role="alert"
          style={[
            styles.toast,
            { backgroundColor: band[1], borderColor: outline, pointerEvents: action ? 'auto' : 'none' },
          ]}
        >
          <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone={failed ? 'down' : 'up'} />
          <Txt variant="value" style={styles.text}>
            {text}
          </Txt>
          {action && <Button kind="link" label={action.label} onPress={act} />}
        </Row>
      </OnBand>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { maxWidth: '100%', paddingHorizontal: SPACE.lg, borderWidth: 1, borderRadius: RADIUS.tile },
  text: { flexShrink: 1, maxWidth: 420, paddingVertical: SPACE.md },
});
