/** Where the wind blows to, clockwise from straight ahead: 0 pushes, 180 holds back. */
export const windAngle = (fromDeg: number, headingDeg: number): number =>
  (((fromDeg + 180 - headingDeg) % 360) + 360) % 360;

export function windSide(angleDeg: number): 'tail' | 'cross' | 'head' {
  const offHead = Math.abs(angleDeg - 180);
  if (offHead < 60) return 'head';
  return offHead > 120 ? 'tail' : 'cross';
}
