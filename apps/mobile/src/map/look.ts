/** What the three renderers share, so that one can fade into another. */
export const MAP_LOOK = {
  padding: 32,
  casingColor: '#ffffff',
  casingWidth: 7,
  routeWidth: 3.5,
  highlightWidth: 5,
  markerSize: 18,
  /** How far from the track a tap may land. */
  tapReach: 28,
  /** Hills seen from the air look flatter than they ride. */
  relief: 1.5,
  /** The share of a flight's view set aside at the top, which brings the horizon into it. */
  headroom: 0.44,
  skyColor: '#7db8e8',
  hazeColor: '#dcebf5',
} as const;

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const CURSOR_COLOR = '#191c1e';
