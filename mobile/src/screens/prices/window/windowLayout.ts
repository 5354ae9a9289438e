/** Sizes in ems of the figures. */
export const EMS = { name: 0.7, note: 0.46, padding: 0.45, row: 1.75, heading: 0.95 };
const DIGIT_EMS = 0.6;
const NAME_EMS = 4.6;
const MOST_COLUMNS = 6;

export interface WindowLayout {
  rowsPerColumn: number;
  fontSize: number;
  figureWidth: number;
}

interface Content {
  rows: number;
  /** The length of the longest price. */
  characters: number;
}

/** The columns that give the largest figures with every row in sight. */
export function windowLayout(
  { width, height, gap }: Record<'width' | 'height' | 'gap', number>,
  { rows, characters }: Content,
): WindowLayout {
  const figureEms = characters * DIGIT_EMS;
  const lineEms = 2 * EMS.padding + NAME_EMS + 2 * figureEms;
  return Array.from({ length: MOST_COLUMNS }, (_, index) => {
    const rowsPerColumn = Math.ceil(Math.max(rows, 1) / (index + 1));
    const columnWidth = (width - index * gap) / (index + 1);
    const fontSize = Math.floor(
      Math.min(columnWidth / lineEms, height / (rowsPerColumn * EMS.row + EMS.heading)),
    );
    return { rowsPerColumn, fontSize, figureWidth: fontSize * figureEms };
  }).reduce((best, layout) => (layout.fontSize > best.fontSize ? layout : best));
}
