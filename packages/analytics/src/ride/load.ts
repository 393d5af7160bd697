export interface Load {
  tss: number | null;
  ifactor: number | null;
}

/** A figure is null when anything that it needs is unknown. */
export function loadOf(
  { npW, movingS }: { npW: number | null; movingS: number | null },
  ftpW: number | null,
): Load {
  if (npW === null || !ftpW) return { tss: null, ifactor: null };
  const ifactor = npW / ftpW;
  const tss = movingS === null ? null : ((movingS * npW * ifactor) / (ftpW * 3600)) * 100;
  return { tss, ifactor };
}

/** The entry that held on a date, from entries in any order. The first also covers earlier dates. */
export function entryOn<Entry extends { from: string }>(
  entries: readonly Entry[],
  isoDate: string,
): Entry | null {
  let first: Entry | null = null;
  let held: Entry | null = null;
  for (const entry of entries) {
    if (!first || entry.from < first.from) first = entry;
    if (entry.from <= isoDate && (!held || entry.from > held.from)) held = entry;
  }
  return held ?? first;
}

export function valueOn(
  entries: readonly { value: number; from: string }[],
  isoDate: string,
): number | null {
  return entryOn(entries, isoDate)?.value ?? null;
}
