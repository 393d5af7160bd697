import { rangeAfter } from './brush';

const span = { from: 0, to: 999 };
const middle = { from: 400, to: 599 };

test.each([
  ['the left handle zooms', middle, 395, 295, { from: 300, to: 599 }],
  ['the right handle stops at the end', middle, 600, 2000, { from: 400, to: 999 }],
  ['a handle stops two weeks short of the other', middle, 400, 900, { from: 586, to: 599 }],
  ['the middle pans and keeps its length', middle, 500, 0, { from: 0, to: 199 }],
  ['a narrow range can still be panned', { from: 500, to: 519 }, 510, 610, { from: 600, to: 619 }],
  ['outside the range marks a new one', middle, 200, 100, { from: 100, to: 200 }],
  ['inside the whole history marks a new one', span, 300, 500, { from: 300, to: 500 }],
])('%s', (_, before, start, now, after) => {
  expect(rangeAfter({ span, before, start, now, reach: 30 })).toEqual(after);
});
