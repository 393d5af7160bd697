import type { Units } from '@terrain/contract';
import { createContext, useContext } from 'react';
import { MEASURES, type Measures } from './measures';

export const UnitsContext = createContext<Units>('metric');

/** The viewer's units: `useUnits().distance.text(40_000)` is "40.0 km" or "24.9 mi". */
export const useUnits = (): Measures => MEASURES[useContext(UnitsContext)];
