// Finds the easiest way between neighbouring villages and writes src/world/surveyedRoads.ts.
// After changing the landscape, run it with `npx tsx`, and then `npm run format`.
import { writeFileSync } from 'node:fs';
import { encodePolyline } from '@terrain/analytics';
import TinyQueue from 'tinyqueue';
import { heightOf, LAKE_LEVEL_M, noise, positionOf, type Point } from '../src/world/landscape.ts';

/** From west to east, each row from north to south. */
const VILLAGE_ROWS = [
  ['Reedmere', 'Saltby', 'Heron Lock'],
  ['Millbrook', 'Ashford', 'Long Acre'],
  ['Foxley', 'Oakridge', 'Cider Hill'],
  ['Larkfield', 'Stonegate', 'High Fold'],
  ['Ravenscar', 'Elk Hollow', 'Pinecrest'],
  ['Snowgate', 'Eagle Tarn', 'Granite Gap'],
];
const VILLAGE_SPACING_M = 8200;
const CELL_M = 100;
const HAIRPIN_COST = 260;
const COLUMNS = 640;
const ROWS = 360;
const STEPS = [-2, -1, 0, 1, 2]
  .flatMap((dx) => [-2, -1, 0, 1, 2].map((dy) => [dx, dy]))
  .filter(([dx, dy]) => dx % 2 !== 0 || dy % 2 !== 0);

const pointOfCell = (cell: number): Point => ({
  x: ((cell % COLUMNS) - COLUMNS / 2) * CELL_M,
  y: (Math.floor(cell / COLUMNS) - ROWS / 2) * CELL_M,
});
const cells = Array.from({ length: COLUMNS * ROWS }, (_, cell) => pointOfCell(cell));
const heights = cells.map(({ x, y }) => heightOf(x, y));
// Uneven land prices make roads wind where the ground alone would let them run straight.
const prices = cells.map(({ x, y }, cell) =>
  heights[cell] < LAKE_LEVEL_M + 1 ? 200 : 8 ** noise(x / 3300 + 70, y / 3300),
);

function settle(column: number, row: number): number {
  const x = (column - 2.7) * VILLAGE_SPACING_M + 3000 * noise(column * 3, row * 3 + 0.5);
  const y = (1 - row) * VILLAGE_SPACING_M + 3500 * noise(column * 3 + 0.5, row * 3);
  const drawback = (cell: number): number =>
    heights[cell] + prices[cell] * 5 + Math.hypot(cells[cell].x - x, cells[cell].y - y) ** 2 / 2e4;
  return cells.reduce((best, _, cell) => (drawback(cell) < drawback(best) ? cell : best), 0);
}

function easiestWay(from: number, to: number): Point[] {
  const costs = new Float64Array(cells.length).fill(Infinity);
  const cameFrom = new Int32Array(cells.length);
  const open = new TinyQueue([{ cell: from, cost: 0, heading: 0 }], (a, b) => a.cost - b.cost);
  costs[from] = 0;
  for (let here = open.pop(); here && here.cell !== to; here = open.pop()) {
    if (here.cost > costs[here.cell]) continue;
    for (const [dx, dy] of STEPS) {
      const cell = here.cell + dy * COLUMNS + dx;
      const run = Math.hypot(dx, dy) * CELL_M;
      const grade = Math.abs(heights[cell] - heights[here.cell]) / run;
      const bend = (1 - Math.cos(Math.atan2(dy, dx) - here.heading)) ** 2;
      const cost = here.cost + run * (prices[cell] + (grade / 0.07) ** 4) + bend * HAIRPIN_COST;
      if (!(cost < costs[cell])) continue;
      costs[cell] = cost;
      cameFrom[cell] = here.cell;
      open.push({ cell, cost, heading: Math.atan2(dy, dx) });
    }
  }
  const way = [to];
  while (way[0] !== from) way.unshift(cameFrom[way[0]]);
  return way.map(pointOfCell);
}

const villages = VILLAGE_ROWS.map((names, column) =>
  names.map((name, row) => ({ name, cell: settle(column, row) })),
);
const roads = villages.flatMap((line, column) =>
  line.flatMap((from, row) =>
    [line[row + 1], villages[column + 1]?.[row]].filter(Boolean).map((to) => ({
      from: from.name,
      to: to.name,
      polyline: encodePolyline(easiestWay(from.cell, to.cell).map(positionOf)),
    })),
  ),
);
writeFileSync(
  new URL('../src/world/surveyedRoads.ts', import.meta.url),
  `// Written by scripts/surveyRoads.ts.\nexport const SURVEYED_ROADS = ${JSON.stringify(roads)};\n`,
);
