import { useMemo } from 'react';

/** Loaded pages as one list. A product added between two requests pushes the end of one page onto the next. */
export function useProductPages<Item extends { id: string }>(
  pages: readonly { items: Item[] }[] | undefined,
): Item[] | undefined {
  return useMemo(
    () => pages && [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [pages],
  );
}
