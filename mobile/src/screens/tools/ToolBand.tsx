import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Segments } from '../../components/ui/Choices';
import { FittedFigure } from '../../components/ui/FittedFigure';
import { Tag } from '../../components/ui/Marks';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { TOOLS, type TabRoutes, type Tool } from '../../routes';
import { useLayout } from '../../theme/layout';

interface ToolBandProps {
  tool: Tool;
  label: string;
  figure: string;
  /** How many rows the figure does not include. */
  leftOut?: number;
}

/** The choice of tool, and the open tool's one big figure with its note. */
export function ToolBand({
  tool,
  label,
  figure,
  leftOut = 0,
  children,
}: PropsWithChildren<ToolBandProps>): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Tools'>>();
  const { contentWidth, short } = useLayout();
  return (
    <Column gap={short ? 'sm' : 'lg'}>
      <Segments
        label={t('common.tabs.Tools')}
        options={TOOLS.map((value) => ({ value, label: t(`tools.names.${value}`) }))}
        value={tool}
        onChange={(next) => navigation.setParams({ tool: next })}
      />
      <Column gap="xs" accessible>
        <Column>
          <Txt variant="eyebrow" tone="secondary">
            {label}
          </Txt>
          <FittedFigure text={figure} room={contentWidth} />
        </Column>
        {children}
        {leftOut > 0 && (
          <Tag mood="caution" icon="warning-outline" label={t('tools.leftOut', { rows: leftOut })} />
        )}
      </Column>
    </Column>
  );
}
