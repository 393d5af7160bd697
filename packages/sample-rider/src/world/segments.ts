import { encodePolyline, type Position } from '@terrain/analytics';
import { positionOf } from './landscape.ts';
import { roadBetween, STEP_M } from './roads.ts';

export interface SampleSegment {
  /** From 1. */
  number: number;
  name: string;
  polyline: string;
  start: Position;
  end: Position;
  lengthM: number;
  avgGradePct: number;
  starred: boolean;
}

interface PlacedSegment {
  segment: SampleSegment;
  firstStep: number;
  steps: number;
}

/** Each lies on the steepest part of its road. */
const SEGMENTS = [
  { name: 'Reedmere Sprint', from: 'Reedmere', to: 'Saltby', lengthM: 800 },
  { name: 'Long Acre Time Trial', from: 'Ashford', to: 'Long Acre', lengthM: 8000, starred: true },
  { name: 'Towpath Dash', from: 'Heron Lock', to: 'Long Acre', lengthM: 2400 },
  { name: 'Oakridge Drag', from: 'Ashford', to: 'Oakridge', lengthM: 1900 },
  { name: 'Foxley Kicker', from: 'Oakridge', to: 'Foxley', lengthM: 700 },
  { name: 'Larkfield Hill', from: 'Foxley', to: 'Larkfield', lengthM: 3200, starred: true },
  { name: 'Shepherd’s Rise', from: 'Cider Hill', to: 'High Fold', lengthM: 1300 },
  { name: 'Quarry Road', from: 'Stonegate', to: 'Elk Hollow', lengthM: 2200 },
  { name: 'Snowgate Pass', from: 'Ravenscar', to: 'Snowgate', lengthM: 6500, starred: true },
  { name: 'Eagle Tarn Climb', from: 'Elk Hollow', to: 'Eagle Tarn', lengthM: 7400 },
  { name: 'Granite Wall', from: 'Pinecrest', to: 'Granite Gap', lengthM: 3000 },
];
/** Keeps segments away from the villages, where rides start. */
const MARGIN_STEPS = 50;

let placed: PlacedSegment[] | undefined;

function placedSegments(): PlacedSegment[] {
  return (placed ??= SEGMENTS.map(({ name, from, to, lengthM, starred = false }, i) => {
    const road = roadBetween(from, to);
    const steps = lengthM / STEP_M;
    const riseFrom = (step: number): number => road[step + steps].altM - road[step].altM;
    let firstStep = MARGIN_STEPS;
    for (let step = firstStep; step + steps + MARGIN_STEPS < road.length; step++) {
      if (riseFrom(step) > riseFrom(firstStep)) firstStep = step;
    }
    const line = road.slice(firstStep, firstStep + steps + 1).map(positionOf);
    const segment = {
      number: i + 1,
      name,
      polyline: encodePolyline(line),
      start: line[0],
      end: line[steps],
      lengthM,
      avgGradePct: Math.round((riseFrom(firstStep) / lengthM) * 1000) / 10,
      starred,
    };
    return { segment, firstStep, steps };
  }));
}

export const sampleSegments = (): SampleSegment[] => placedSegments().map(({ segment }) => segment);

export const segmentsOnRoad = (from: string, to: string): PlacedSegment[] =>
  placedSegments().filter((_, i) => SEGMENTS[i].from === from && SEGMENTS[i].to === to);
