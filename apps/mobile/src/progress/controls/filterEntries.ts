import type { RideFilter } from '@terrain/analytics';
import type { LegendEntry } from '../../plots/Legend';
import { toggled } from './choices';
import type { Group } from './groups';
import type { ProgressView } from './useProgressView';

/** Legend entries that switch their group in the filter that every chart shares. */
export function filterEntries<Part extends keyof RideFilter>(
  { choices: { filter }, choose }: ProgressView,
  part: Part,
  groups: readonly Group<RideFilter[Part][number]>[],
): LegendEntry[] {
  const chosen: readonly RideFilter[Part][number][] = filter[part];
  return groups.map(({ value, look }) => ({
    look,
    isChosen: chosen.includes(value),
    onToggle: () => choose({ filter: { ...filter, [part]: toggled(chosen, value) } }),
  }));
}
