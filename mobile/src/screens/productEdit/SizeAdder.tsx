import { DIAMETER_MM, MAX_SIZES } from '@gold-shop/core/catalogue/catalogue';
import { expandSizeRange, readDiameter, SIZE_STEP_MM } from '@gold-shop/core/catalogue/sizes';
import { useEffect, useState, type ReactElement } from 'react';
import { problemText } from '../../components/failureText';
import { sizeText } from '../../components/product/productWords';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Choices';
import { FieldMessage } from '../../components/ui/FieldFrame';
import { NumberField } from '../../components/ui/NumberField';
import { Panel } from '../../components/ui/Panel';
import { Column } from '../../components/ui/Stack';
import { TextField } from '../../components/ui/TextField';
import { useWords } from '../../i18n/useWords';
import { announce } from '../../platform/feedback';
import { FieldPair } from './FieldPair';
import type { SizeDraft, SizesAdded, TypedNumber } from './productDraft';

interface Entry {
  way: 'one' | 'range';
  from: string;
  to: string;
  step: TypedNumber;
  stock: TypedNumber;
}

/** Of the last press of the button; typing clears it. Empty when a field could not be read. */
interface AddedSizes {
  refusal?: SizesAdded['problem'];
  report?: string;
}

interface SizeAdderProps {
  onAdd(sizes: SizeDraft[]): SizesAdded;
  /** Told whether a size is typed but not yet added. */
  onTyping(typing: boolean): void;
}

export function SizeAdder({ onAdd, onTyping }: SizeAdderProps): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const [entry, setEntry] = useState<Entry>({ way: 'one', from: '', to: '', step: SIZE_STEP_MM, stock: 1 });
  const [outcome, setOutcome] = useState<AddedSizes>();
  const isRange = entry.way === 'range';
  const typing = (entry.from + (isRange ? entry.to : '')).trim() !== '';
  useEffect(() => onTyping(typing), [onTyping, typing]);

  const ends = { from: readDiameter(entry.from, language), to: readDiameter(entry.to, language) };
  const [fromMm = NaN, toMm = NaN] = [ends.from.mm, ends.to.mm];
  const range = isRange ? expandSizeRange(fromMm, toMm, entry.step ?? 0) : expandSizeRange(fromMm, fromMm);
  const listed = (text: 'willAdd' | 'added' | 'skipped', diameters: number[] = []): string[] =>
    diameters.length > 0
      ? [t(`productEdit.sizes.${text}`, { sizes: diameters.map((mm) => format.number(mm)).join(' · ') })]
      : [];

  const enter = (change: Partial<Entry>): void => {
    setEntry({ ...entry, ...change });
    setOutcome(undefined);
  };

  const add = (): void => {
    const { stock } = entry;
    if (!range.diameters || Number.isNaN(stock)) return setOutcome({});
    const added = onAdd(range.diameters.map((innerDiameterMm) => ({ innerDiameterMm, stock, grams: null })));
    if (added.problem) return setOutcome({ refusal: added.problem });
    const fresh = range.diameters.filter((mm) => !added.skipped.includes(mm));
    const report = [...listed('added', fresh), ...listed('skipped', added.skipped)].join('\n');
    enter({ from: '', to: '' });
    setOutcome({ report });
    announce(report);
  };

  const diameterField = (end: 'from' | 'to'): ReactElement => {
    const { mm, problem } = ends[end];
    const error =
      problem === 'out_of_range'
        ? t('productEdit.sizes.outOfRange', DIAMETER_MM)
        : problem && problemText(words, { problem, limit: 1 });
    return (
      <TextField
        label={t(`productEdit.sizes.${isRange ? end : 'size'}`)}
        keyboardType="numeric"
        value={entry[end]}
        onChangeText={(text) => enter({ [end]: text })}
        onSubmitEditing={add}
        error={outcome && !outcome.report ? error : undefined}
        hint={mm === undefined ? t('productEdit.sizes.example') : `= ${sizeText(words, mm)}`}
      />
    );
  };
  const stockField = (
    <NumberField
      label={t(`productEdit.sizes.${isRange ? 'piecesEach' : 'pieces'}`)}
      places={0}
      selectTextOnFocus
      value={entry.stock}
      onChange={(stock) => enter({ stock })}
    />
  );
  const refusal = range.problem === 'too_many' ? range.problem : outcome?.refusal;

  return (
    <Panel>
      <Segments
        label={t('productEdit.sizes.way')}
        options={(['one', 'range'] as const).map((value) => ({
          value,
          label: t(`productEdit.sizes.${value}`),
        }))}
        value={entry.way}
        onChange={(way) => enter({ way })}
      />
      <FieldPair>
        {diameterField('from')}
        {isRange ? diameterField('to') : stockField}
      </FieldPair>
      {isRange && (
        <FieldPair>
          <NumberField
            label={t('productEdit.sizes.step')}
            places={1}
            suffix="mm"
            value={entry.step}
            onChange={(step) => enter({ step })}
            error={range.problem === 'bad_step' ? t('problems.not_positive') : undefined}
          />
          {stockField}
        </FieldPair>
      )}
      <Column>
        <Button
          small
          kind="outline"
          icon="add"
          label={t(`productEdit.sizes.${isRange ? 'addRange' : 'addOne'}`)}
          onPress={add}
        />
        <FieldMessage
          error={refusal && problemText(words, { problem: refusal, limit: MAX_SIZES })}
          hint={outcome?.report ?? (isRange ? listed('willAdd', range.diameters)[0] : undefined)}
        />
      </Column>
    </Panel>
  );
}
