import Big from 'big.js';
import { difference, fitsPlaces, roundTo } from '../common/decimal';
import { DECIMAL_MARK, type Language } from '../common/language';
import { readTypedNumber } from '../common/typedNumber';
import { DIAMETER_MM, MAX_SIZES } from './catalogue';

export const SIZE_STEP_MM = 2;

const LAST_FEW = 3;

type DiameterReading =
  | { mm: number; problem?: undefined }
  | { mm?: undefined; problem: 'required' | 'not_a_number' | 'too_many_decimals' | 'out_of_range' };

const isDiameter = (mm: number): boolean => mm >= DIAMETER_MM.min && mm <= DIAMETER_MM.max;
const timesTen = (value: number): number => new Big(value).times(10).toNumber();

/** "62", "62 mm", "6,2" and "6.2 cm" are all 62 mm: the two units' ranges do not overlap. */
export function readDiameter(text: string, language: Language): DiameterReading {
  const [, figure = text, unit] = /^(.*\d)\s*(mm|cm)\s*$/i.exec(text) ?? [];
  const { value, problem } = readTypedNumber(figure, 2, language);
  if (problem)
    return { problem: problem === 'ambiguous' || problem === 'whole_number' ? 'not_a_number' : problem };

  const inCentimetres = unit ? unit.toLowerCase() === 'cm' : value < 10;
  const mm = inCentimetres ? timesTen(value) : value;
  if (!isDiameter(mm)) return { problem: 'out_of_range' };
  return fitsPlaces(mm, 1) ? { mm } : { problem: 'too_many_decimals' };
}

/** A size as shops say it: 62 mm is "6,2" and 60 mm is "6,0". */
export function shopSize(mm: number, language: Language = 'tr'): string {
  return new Big(mm)
    .div(10)
    .toFixed(Number.isInteger(mm) ? 1 : 2)
    .replace('.', DECIMAL_MARK[language]);
}

type SizeRange =
  | { diameters: number[]; problem?: undefined }
  | { diameters?: undefined; problem: 'out_of_range' | 'bad_step' | 'too_many' };

/** 58 to 68 in steps of 2 gives six sizes. The ends may come in either order. */
export function expandSizeRange(fromMm: number, toMm: number, stepMm: number = SIZE_STEP_MM): SizeRange {
  if (!isDiameter(fromMm) || !isDiameter(toMm)) return { problem: 'out_of_range' };
  if (!(stepMm > 0) || !fitsPlaces(stepMm, 1)) return { problem: 'bad_step' };
  const first = Math.min(fromMm, toMm);
  const count = Math.floor(new Big(toMm).minus(fromMm).abs().div(stepMm).toNumber()) + 1;
  if (count > MAX_SIZES) return { problem: 'too_many' };
  return {
    diameters: Array.from({ length: count }, (_, index) =>
      roundTo(new Big(stepMm).times(index).plus(first), 1),
    ),
  };
}

type StockLevel = 'in_stock' | 'last_few' | 'sold_out';

export function stockLevel(available: number): StockLevel {
  if (available <= 0) return 'sold_out';
  return available <= LAST_FEW ? 'last_few' : 'in_stock';
}

export type LengthUnit = 'mm' | 'cm';

export interface Measure {
  /** `bangle`: straight across the inside of one that fits. `hand`: round the knuckles, thumb tucked in. */
  method: 'bangle' | 'hand';
  value: number;
  unit: LengthUnit;
}

/** `exact` has under 1 mm to spare, `comfortable` up to one size step, `roomy` up to two, `loose` more. */
export const FITS = ['exact', 'comfortable', 'roomy', 'loose'] as const;
export type Fit = (typeof FITS)[number];

interface OfferedSize {
  innerDiameterMm: number;
  stock: number;
}

export interface SizeMatch<Size> {
  size: Size;
  spareMm: number;
  fit: Fit;
}

interface Need {
  /** The least inner diameter that passes over the hand, to a tenth of a millimetre. */
  neededMm: number;
  /** The usual shop size for it, whatever this bracelet offers: the one to remember or ask for. */
  usualMm: number;
}

export type SizeAdvice<Size> =
  /** `likelyUnit`: the figure makes sense in that unit. `likelyMethod`: it does by that method. */
  | { kind: 'implausible'; likelyUnit?: LengthUnit; likelyMethod?: Measure['method'] }
  /** `nearest` is the largest size when all are too small, else the smallest, which would slip off. */
  | (Need & { kind: 'nothing_fits'; reason: 'too_small' | 'too_large'; nearest?: Size })
  /** `alternative` is the next larger size in stock that still fits, when `size` is sold out. */
  | (Need & SizeMatch<Size> & { kind: 'recommended'; soldOut: boolean; alternative?: SizeMatch<Size> });

/** With more room than three size steps, a bangle slides off the hand. */
const MAX_SPARE_MM = 3 * SIZE_STEP_MM;

function neededDiameter({ method, value, unit }: Measure): number | undefined {
  if (!Number.isFinite(value)) return undefined;
  const mm = new Big(value).times(unit === 'cm' ? 10 : 1);
  // Rounded up, since a bangle a hair too small does not go on.
  const diameter = (method === 'hand' ? mm.div(Math.PI) : mm).round(1, Big.roundUp).toNumber();
  return isDiameter(diameter) ? diameter : undefined;
}

/** The least and the most that this method can measure, in whole millimetres. */
export function plausibleRange({ method, unit }: Omit<Measure, 'value'>): [least: number, most: number] {
  const factor = method === 'hand' ? Math.PI : 1;
  const perUnit = unit === 'cm' ? 10 : 1;
  return [Math.ceil(DIAMETER_MM.min * factor) / perUnit, Math.floor(DIAMETER_MM.max * factor) / perUnit];
}

function explainImplausible(measure: Measure): SizeAdvice<never> {
  const unit = measure.unit === 'mm' ? 'cm' : 'mm';
  if (neededDiameter({ ...measure, unit })) return { kind: 'implausible', likelyUnit: unit };
  const method = measure.method === 'hand' ? 'bangle' : 'hand';
  if (neededDiameter({ ...measure, method })) return { kind: 'implausible', likelyMethod: method };
  return { kind: 'implausible' };
}

function fitOf(spareMm: number): Fit {
  if (spareMm < 1) return 'exact';
  if (spareMm <= SIZE_STEP_MM) return 'comfortable';
  return spareMm <= 2 * SIZE_STEP_MM ? 'roomy' : 'loose';
}

/** The size guide: the next size up among those this bracelet offers, never a smaller one. */
export function adviseSize<Size extends OfferedSize>(
  measure: Measure,
  sizes: readonly Size[],
): SizeAdvice<Size> {
  const neededMm = neededDiameter(measure);
  if (neededMm === undefined) return explainImplausible(measure);
  const need = { neededMm, usualMm: Math.ceil(neededMm / SIZE_STEP_MM) * SIZE_STEP_MM };

  const ascending = [...sizes].sort((a, b) => a.innerDiameterMm - b.innerDiameterMm);
  const largeEnough = ascending.filter((size) => size.innerDiameterMm >= neededMm);
  const matches = largeEnough
    .map((size) => {
      const spareMm = difference(size.innerDiameterMm, neededMm);
      return { size, spareMm, fit: fitOf(spareMm) };
    })
    .filter(({ spareMm }) => spareMm <= MAX_SPARE_MM);

  const [best] = matches;
  if (!best) {
    return largeEnough.length > 0
      ? { ...need, kind: 'nothing_fits', reason: 'too_large', nearest: largeEnough[0] }
      : { ...need, kind: 'nothing_fits', reason: 'too_small', nearest: ascending[ascending.length - 1] };
  }
  const soldOut = best.size.stock <= 0;
  const alternative = soldOut ? matches.find(({ size }) => size.stock > 0) : undefined;
  return { ...need, ...best, kind: 'recommended', soldOut, alternative };
}

/** The size to order on this advice: the recommended one, or the next up when that is sold out. */
export function orderableMatch<Size>(advice: SizeAdvice<Size>): SizeMatch<Size> | undefined {
  if (advice.kind !== 'recommended') return undefined;
  return advice.soldOut ? advice.alternative : advice;
}

/** The size to remember or ask the shop for: the usual one, unless this bracelet comes in a closer one. */
export function ownDiameter(advice: SizeAdvice<OfferedSize>): number | undefined {
  if (advice.kind === 'implausible') return undefined;
  return advice.kind === 'recommended'
    ? Math.min(advice.usualMm, advice.size.innerDiameterMm)
    : advice.usualMm;
}

/** The catalogue's size filter: one diameter, or whatever fits a hand that needs `fits` mm. */
export interface SizeFilter {
  size?: number;
  fits?: number;
}

/** It goes on, with less than one size step to spare. */
export const fitsHand = (mm: number, neededMm: number): boolean =>
  mm >= neededMm && Math.round((mm - neededMm) * 10) < SIZE_STEP_MM * 10;

/** The size in stock that the filter asks for. `sizes` run smallest first, so it is the closest fit. */
export function wantedSize<Size extends OfferedSize>(
  sizes: readonly Size[],
  { size, fits }: SizeFilter,
): Size | undefined {
  return sizes.find(
    ({ innerDiameterMm: mm, stock }) => stock > 0 && (fits ? fitsHand(mm, fits) : mm === size),
  );
}
