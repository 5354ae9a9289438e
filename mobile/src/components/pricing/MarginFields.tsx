import { pricePlaces, SIDES, type BoardRow, type Margin, type Side } from '@gold-shop/core/prices/items';
import {
  MARGIN_PCT_PLACES,
  MARGIN_UNITS,
  marginForPrice,
  type MarginField,
  type MarginUnit,
} from '@gold-shop/core/prices/margins';
import { formulaValue, sidePrice, type ReferenceValues } from '@gold-shop/core/prices/pricing';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Segments } from '../ui/Choices';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { FollowingField } from './FollowingField';
import { typedMargin, type Typed } from './marginDraft';

interface MarginFieldsProps {
  /** Undefined while a new row lacks its weight or fineness. */
  row: BoardRow | undefined;
  /** Ends each spoken label, where several rows' fields can be open. */
  spokenName?: string;
  references: ReferenceValues;
  held?: Margin;
  typed: Typed<MarginField>;
  onChange(field: MarginField, value: number | null | undefined): void;
  errorAt(field: MarginField): string | undefined;
}

function labelled(label: string, name: string | undefined): { label: string; spokenLabel?: string } {
  return { label, spokenLabel: name && `${label}, ${name}` };
}

/** Shows the price that the margin gives. Typing a price works out the margin, at the references of that moment. */
function WantedPrice({
  row,
  side,
  unit,
  spokenName,
  references,
  held,
  typed,
  onChange,
}: MarginFieldsProps & { row: BoardRow; side: Side; unit: MarginUnit }): ReactElement {
  const { t } = useWords();
  const [wanted, setWanted] = useState<number | null>();
  const figures = Object.entries(typedMargin(held, typed)).filter(([, value]) => Number.isFinite(value));
  const margin: Margin = { buyPct: 0, sellPct: 0, ...Object.fromEntries(figures) };
  return (
    <FollowingField
      {...labelled(t(`publish.margin.wanted.${side}`), spokenName)}
      places={pricePlaces(row.id)}
      suffix="₺"
      typed={wanted}
      follows={sidePrice(row, references, margin, side) ?? undefined}
      onChange={(price) => {
        setWanted(price);
        const found = price ? marginForPrice(row, references, margin, { side, unit, price }) : undefined;
        onChange(`${side}${unit}`, Number.isNaN(price) ? NaN : found);
      }}
      // Unreadable text stays, with its question.
      onBlur={() => setWanted((price) => (Number.isNaN(price) ? price : undefined))}
    />
  );
}

/** A row's margin: the wanted prices, the percentages and lira that give them, and the rounding step. */
export function MarginFields(props: MarginFieldsProps): ReactElement {
  const { t } = useWords();
  const { row, spokenName, references, held, typed } = props;
  const [unit, setUnit] = useState<MarginUnit>(held?.buyTry || held?.sellTry ? 'Try' : 'Pct');

  const marginField = (field: MarginField): ReactElement => (
    <FollowingField
      key={field}
      {...labelled(t(`publish.margin.${field}`), spokenName)}
      {...(field.endsWith('Pct')
        ? { places: MARGIN_PCT_PLACES, suffix: '%' }
        : { places: pricePlaces(row?.id ?? ''), suffix: '₺' })}
      signed={field !== 'roundTo'}
      typed={typed[field]}
      follows={held?.[field]}
      onChange={(value) => props.onChange(field, value)}
      error={props.errorAt(field)}
    />
  );

  return (
    <Column gap="xs">
      {MARGIN_UNITS.map((fieldUnit) => (
        <Row key={fieldUnit} gap="lg" align="flex-start">
          {SIDES.map((side) => marginField(`${side}${fieldUnit}`))}
        </Row>
      ))}
      <Row gap="lg" align="flex-start">
        {marginField('roundTo')}
        <Column grow>
          <Txt variant="note" tone="secondary">
            {t('publish.margin.roundToHelp')}
          </Txt>
        </Column>
      </Row>
      {row && formulaValue(row, references) && (
        <Column gap="md">
          <Txt variant="note" tone="secondary">
            {t('publish.margin.wantedHelp')}
          </Txt>
          <Segments
            label={t('publish.margin.unit')}
            options={MARGIN_UNITS.map((value) => ({ value, label: t(`publish.margin.units.${value}`) }))}
            value={unit}
            onChange={setUnit}
          />
          <Row gap="lg" align="flex-start">
            {SIDES.map((side) => (
              <WantedPrice key={side} {...props} row={row} side={side} unit={unit} />
            ))}
          </Row>
        </Column>
      )}
    </Column>
  );
}
