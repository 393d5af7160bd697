interface Page<Row> {
  rows: Row[];
  page: number;
  size: number;
  pageCount: number;
}

/** One page, counted from 1, of a size that the provider keeps within its bounds. */
export function pageOf<Row>(
  all: Row[],
  asked: { page: string | undefined; size: string | undefined },
  sizes: { usual: number; least?: number; most: number },
): Page<Row> {
  const page = Math.max(1, Number(asked.page) || 1);
  const size = Math.max(sizes.least ?? 1, Math.min(sizes.most, Number(asked.size) || sizes.usual));
  const rows = all.slice((page - 1) * size, page * size);
  return { rows, page, size, pageCount: Math.ceil(all.length / size) };
}

export function batchesOf<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
