import { istanbulDay } from '@gold-shop/core/common/istanbul';
import {
  daysOfPeriod,
  EXPORT_PERIODS,
  orderExportQuerySchema,
  type ExportPeriod,
} from '@gold-shop/core/files/downloads';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Download } from '../../api/files';
import { useServerClock } from '../../api/serverClock';
import { DownloadButton } from '../../components/files/DownloadButton';
import { InBrowser } from '../../components/files/InBrowser';
import { FormText } from '../../components/form/FormFields';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/Screen';
import type { FrameProps } from '../../components/ScreenFrame';
import { Chips } from '../../components/ui/Choices';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { saveCsv } from '../../platform/fileSaver';
import { SPACE } from '../../theme/metrics';

const asTyped = (day: string): string => day.split('-').reverse().join('.');

function ExportForm({ frame }: { frame: FrameProps }): ReactElement {
  const { t } = useWords();
  const today = useServerClock(istanbulDay);
  const fieldsOf = (period: ExportPeriod): { from: string; to: string } => {
    const [from, to] = daysOfPeriod(period, today);
    return { from: asTyped(from), to: asTyped(to) };
  };
  const [chosen, setChosen] = useState<ExportPeriod>('lastMonth');
  const preset = fieldsOf(chosen);
  const form = useSchemaForm(orderExportQuerySchema, preset);
  const typed = useWatch({ control: form.control });

  const request = async (): Promise<Download | undefined> => {
    let download: Download | undefined;
    await form.handleSubmit((params) => {
      const name = [t('files.orders.fileName'), params.from, params.to].filter(Boolean).join('_');
      download = { url: '/staff/orders.csv', params, fileName: `${name}.csv` };
    })();
    return download;
  };

  return (
    <Screen
      {...frame}
      footer={
        <PinnedBar note={t('files.orders.personal')}>
          <DownloadButton label={t('files.orders.download')} request={request} />
        </PinnedBar>
      }
    >
      <Section eyebrow={t('files.orders.period')}>
        <Chips
          label={t('files.orders.period')}
          options={EXPORT_PERIODS.map((value) => ({ value, label: t(`files.orders.periods.${value}`) }))}
          value={preset.from === typed.from && preset.to === typed.to ? chosen : undefined}
          onChange={(period) => {
            setChosen(period);
            form.reset(fieldsOf(period));
          }}
        />
        <Row gap="lg" align="flex-start" style={{ marginTop: SPACE.md }}>
          {(['from', 'to'] as const).map((name) => (
            <Column key={name} grow>
              <FormText
                control={form.control}
                inputMode="decimal"
                name={name}
                label={t(`files.orders.${name}`)}
              />
            </Column>
          ))}
        </Row>
      </Section>
      <Section eyebrow={t('files.orders.contents')}>
        <Txt tone="secondary">{t('files.orders.columns')}</Txt>
        <Txt tone="secondary">{t('files.orders.rule')}</Txt>
      </Section>
    </Screen>
  );
}

export function OrderExportScreen(): ReactElement {
  const { t } = useWords();
  const frame = { eyebrow: t('common.staff'), title: t('files.orders.title') };
  if (saveCsv) return <ExportForm frame={frame} />;
  return (
    <Screen {...frame}>
      <InBrowser path="staff/orders/export" />
    </Screen>
  );
}
