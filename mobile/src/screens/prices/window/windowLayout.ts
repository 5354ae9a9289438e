/** Sizes in ems of the figures. */
export const EMS = { name: 0.7, note: 0.46, padding: 0.45, row: 1.75, heading: 0.95 };
const DIGIT_EMS = 0.6;
export const LETTER_EMS = 0.57;
// A name of more letters is set smaller, so that it does not shrink every figure.
const FULL_SIZE_LETTERS = 14;
const MOST_COLUMNS = 6;

export interface WindowLayout {
  rowsPerColumn: number;
  fontSize: number;
  figureWidth: number;
  nameWidth: number;
}

interface Content {
  rows: number;
  longestPrice: number;
  longestName: number;
}

/** The columns that give the largest figures with every row in sight. */
export function windowLayout(
  { width, height, gap }: Record<'width' | 'height' | 'gap', number>,
  { rows, longestPrice, longestName }: Content,
): WindowLayout {
  const figureEms = longestPrice * DIGIT_EMS;
  const besideNameEms = 2 * (EMS.padding + figureEms);
  const lineEms = Math.min(longestName, FULL_SIZE_LETTERS) * LETTER_EMS * EMS.name + besideNameEms;
  return Array.from({ length: MOST_COLUMNS }, (_, index) => {
    const rowsPerColumn = Math.ceil(Math.max(rows, 1) / (index + 1));
    const columnWidth = (width - index * gap) / (index + 1);
    const fontSize = Math.floor(
      Math.min(columnWidth / lineEms, height / (rowsPerColumn * EMS.row + EMS.heading)),
    );
    return {
      rowsPerColumn,
      fontSize,
      figureWidth: fontSize * figureEms,
      nameWidth: columnWidth - fontSize * besideNameEms,
    };
  }).reduce((best, layout) => (layout.fontSize > best.fontSize ? layout : best));
}
