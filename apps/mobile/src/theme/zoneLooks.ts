export interface ZoneLook {
  color: string;
  /** For text on the colour. */
  ink: string;
}

const LIGHT_INK = '#ffffff';
const DARK_INK = '#191c1e';

export const ZONE_GREY = '#68737d';

const grey = { color: ZONE_GREY, ink: LIGHT_INK };
const blue = { color: '#2f74b5', ink: LIGHT_INK };
const green = { color: '#2b8350', ink: LIGHT_INK };
const yellow = { color: '#dcae1d', ink: DARK_INK };
const orange = { color: '#e57f2a', ink: DARK_INK };
const red = { color: '#cc3a33', ink: LIGHT_INK };
const violet = { color: '#7d4aa8', ink: LIGHT_INK };

/** Cool to hot, as on head units, and the same in every tier. */
export const ZONE_LOOKS: Record<'power' | 'hr', ZoneLook[]> = {
  power: [grey, blue, green, yellow, orange, red, violet],
  hr: [grey, blue, green, orange, red],
};

export const TRACE_COLORS = {
  powerW: '#6b4fa8',
  hr: '#c0394b',
  cadence: '#2b7a78',
  speedMs: '#0077aa',
};
