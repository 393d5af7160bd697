import { RADIANS_PER_DEGREE } from '../ride/geo.ts';

export interface Wind {
  /** At 10 m above the ground, as weather services give it. */
  windMs: number;
  /** Where it comes from, clockwise from north. */
  windDirDeg: number;
}

export interface Air extends Wind {
  tempC: number;
  pressureHpa: number;
}

/** `t` is seconds from the ride's start, as in its stream. */
export type Timed<Value> = Value & { t: number };

/** The mean speed, and the direction of the mean vector, so that 350° and 10° give north. */
export function meanWind(winds: Wind[], weights = winds.map(() => 1)): Wind {
  let [speed, east, north, total] = [0, 0, 0, 0];
  winds.forEach(({ windMs, windDirDeg }, i) => {
    const share = windMs * weights[i];
    speed += share;
    east += share * Math.sin(windDirDeg * RADIANS_PER_DEGREE);
    north += share * Math.cos(windDirDeg * RADIANS_PER_DEGREE);
    total += weights[i];
  });
  const windDirDeg = (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
  return { windMs: speed / total, windDirDeg };
}

/** The hours on either side of `t`, and how far it is from the first to the second. */
function hoursAround<Hour extends { t: number }>(hours: Hour[], t: number): [Hour, Hour, number] {
  const next = hours.findIndex((hour) => hour.t > t);
  const after = hours[next < 0 ? hours.length - 1 : next];
  const before = next > 0 ? hours[next - 1] : after;
  return [before, after, before === after ? 0 : (t - before.t) / (after.t - before.t)];
}

/** `hours` is in order and not empty. Beyond its ends, the nearest hour holds. */
export function windAt(hours: Timed<Wind>[], t: number): Wind {
  const [before, after, share] = hoursAround(hours, t);
  return meanWind([before, after], [1 - share, share]);
}

export function airAt(hours: Timed<Air>[], t: number): Air {
  const [before, after, share] = hoursAround(hours, t);
  return {
    ...windAt(hours, t),
    tempC: before.tempC + (after.tempC - before.tempC) * share,
    pressureHpa: before.pressureHpa + (after.pressureHpa - before.pressureHpa) * share,
  };
}
