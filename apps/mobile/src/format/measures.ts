import type { Units } from '@terrain/contract';
import { t } from '../i18n';
import { formatFigure, isKnown, UNKNOWN, type Figure } from './figures';

/** One quantity in the rider's units. Stored values are metres, seconds, kilograms and °C. */
export interface Measure {
  unit: string;
  convert: (stored: number) => number;
  toStored: (shown: number) => number;
  /** "24.9" */
  figure: (stored: Figure) => string;
  /** "24.9 mi" */
  text: (stored: Figure) => string;
}

function measure(unit: string, factor: number, decimals?: number, offset = 0): Measure {
  const convert = (stored: number): number => stored * factor + offset;
  const figure = (stored: Figure): string =>
    isKnown(stored) ? formatFigure(convert(stored), decimals) : UNKNOWN;
  return {
    unit,
    convert,
    toStored: (shown) => (shown - offset) / factor,
    figure,
    text: (stored) => (isKnown(stored) ? `${figure(stored)} ${unit}` : UNKNOWN),
  };
}

export const TSS = measure(t('units.tss'), 1, 0);

const MILE_M = 1609.344;
const FOOT_M = 0.3048;
const POUND_KG = 0.45359237;

const metric = {
  distance: measure(t('units.km'), 1 / 1000),
  /** Also altitude, and short lengths. */
  climb: measure(t('units.m'), 1, 0),
  /** Stored as metres per kilometre. */
  climbRate: measure(t('units.m-per-km'), 1, 1),
  speed: measure(t('units.kmh'), 3.6, 1),
  temperature: measure(t('units.celsius'), 1, 0),
  mass: measure(t('units.kg'), 1, 1),
  hours: measure(t('units.hours'), 1 / 3600),
  power: measure(t('units.watts'), 1, 0),
  heartRate: measure(t('units.bpm'), 1, 0),
  cadence: measure(t('units.rpm'), 1, 0),
};
export type Measures = typeof metric;

export const MEASURES: Record<Units, Measures> = {
  metric,
  imperial: {
    ...metric,
    distance: measure(t('units.mi'), 1 / MILE_M),
    climb: measure(t('units.ft'), 1 / FOOT_M, 0),
    climbRate: measure(t('units.ft-per-mi'), MILE_M / 1000 / FOOT_M, 0),
    speed: measure(t('units.mph'), 3600 / MILE_M, 1),
    temperature: measure(t('units.fahrenheit'), 1.8, 0, 32),
    mass: measure(t('units.lb'), 1 / POUND_KG, 1),
  },
};
