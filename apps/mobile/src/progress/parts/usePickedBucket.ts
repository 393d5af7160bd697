import { isWithin, type Bucket, type Day } from '@terrain/analytics';
import { useState } from 'react';
import { clamp } from '../../plots/labels';

interface PickedBucket {
  index: number;
  /** Takes a place on the day axis. */
  pick: (at: number) => void;
  steps: { onPrevious?: () => void; onNext?: () => void };
}

/** The pick is kept as a day, so that it outlives a new grouping. It starts on the latest with data. */
export function usePickedBucket(
  buckets: readonly Bucket[],
  hasData: (index: number) => boolean,
): PickedBucket {
  const [day, setDay] = useState<Day | null>(null);
  const last = buckets.length - 1;
  let index = day === null ? -1 : buckets.findIndex(({ period }) => isWithin(day, period));
  if (index < 0) for (index = last; index > 0 && !hasData(index);) index--;

  const stepTo = (bucket: Bucket | undefined) => bucket && (() => setDay(bucket.shown.from));
  return {
    index,
    pick: (at) => {
      const touched = clamp(Math.floor(at), buckets[0].period.from, buckets[last].period.to);
      if (!isWithin(touched, buckets[index].period)) setDay(touched);
    },
    steps: { onPrevious: stepTo(buckets[index - 1]), onNext: stepTo(buckets[index + 1]) },
  };
}
