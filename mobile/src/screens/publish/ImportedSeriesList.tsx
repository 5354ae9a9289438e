import type { HistorySeries, ImportedSeries } from '@gold-shop/core/files/historyImport';
import type { ReactNode } from 'react';
import { filesApi } from '../../api/files';
import { failureText } from '../../components/failureText';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';

/** The series that have imported days, each with a way to take them out again. */
export function ImportedSeriesList({ onRemoved }: { onRemoved?(series: HistorySeries): void }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { confirm, toast } = usePrompts();
  const { data: imported = [], error, refetch } = filesApi.useImportedSeriesQuery();
  const [removeSeries, removal] = filesApi.useRemoveSeriesMutation();

  const remove = async ({ series, days }: ImportedSeries): Promise<void> => {
    const agreed = await confirm({
      title: t('publish.history.undo.question'),
      body: t('publish.history.undo.body', {
        name: t(`publish.series.${series}`),
        days: format.number(days),
      }),
      confirmLabel: t('publish.history.undo.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    const { data, error: failure } = await removeSeries(series);
    if (!data) return toast(failureText(words, failure), { failed: true });
    toast(t('publish.history.undo.done', { days: format.number(data.removed) }));
    onRemoved?.(series);
  };

  if (error) return <FailureBanner error={error} onRetry={refetch} />;
  if (imported.length === 0) return null;
  return (
    <Section eyebrow={t('publish.history.undo.title')}>
      <Ledger>
        {imported.map((entry) => {
          const name = t(`publish.series.${entry.series}`);
          const [first, last] = [entry.first, entry.last].map((day) => format.date(day, 'medium'));
          return (
            <Row
              key={entry.series}
              gap="md"
              style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}
            >
              <Column grow>
                <Txt variant="value">{name}</Txt>
                <Txt variant="note" tone="secondary">
                  {t('publish.history.undo.span', { first, last, days: format.number(entry.days) })}
                </Txt>
              </Column>
              <Button
                small
                kind="outline"
                label={t('publish.history.undo.remove')}
                spokenLabel={t('publish.history.undo.removeNamed', { name })}
                busy={removal.isLoading && removal.originalArgs === entry.series}
                onPress={() => void remove(entry)}
              />
            </Row>
          );
        })}
      </Ledger>
    </Section>
  );
}
