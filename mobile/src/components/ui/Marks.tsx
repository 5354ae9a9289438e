import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Txt } from './Txt';

export type Mood = 'link' | 'up' | 'down' | 'caution';

const EDGE_ALPHA = '38';
const MOOD_ICONS: Record<Mood, IconName> = {
  link: 'information-circle-outline',
  up: 'checkmark-circle-outline',
  down: 'alert-circle-outline',
  caution: 'warning-outline',
};

/** A status pill. */
export function Tag({
  label,
  mood = 'link',
  icon,
}: {
  label: string;
  mood?: Mood;
  icon?: IconName;
}): ReactElement {
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: usePalette()[`${mood}Wash`] }]}>
      {icon && <Icon name={icon} size={14} tone={mood} />}
      <Txt variant="label" tone={mood} style={styles.shrink}>
        {label}
      </Txt>
    </Row>
  );
}

/** A percentage change, told by sign and icon as well as colour. */
export function Change({ percent, pill }: { percent: number; pill?: boolean }): ReactElement {
  const label = useWords().format.percent(percent);
  const way = percent === 0 ? undefined : percent > 0 ? 'up' : 'down';
  if (pill) return <Tag label={label} mood={way} icon={way && `trending-${way}`} />;
  return (
    <Row gap="xs">
      {way && <Icon name={`caret-${way}`} size={11} tone={way} />}
      <Txt variant="note" tone={way ?? 'secondary'}>
        {label}
      </Txt>
    </Row>
  );
}

interface BannerProps {
  mood?: Mood;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A message within the page. Its children are its actions. */
export function Banner({
  mood = 'link',
  icon = MOOD_ICONS[mood],
  title,
  message,
  children,
}: PropsWithChildren<BannerProps>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role={mood === 'down' || mood === 'caution' ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: palette[`${mood}Wash`], borderColor: palette[mood] + EDGE_ALPHA },
      ]}
    >
      <Icon name={icon} tone={mood} />
      <Column grow align="flex-start">
        {title ? (
          <Txt variant="strong" tone={mood}>
            {title}
          </Txt>
        ) : null}
        {message ? <Txt>{message}</Txt> : null}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  shrink: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
