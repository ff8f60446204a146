import { MOON_COUNT } from '../../domain/gestation';

const FIRST_MOON_DEGREES = -126;
const MOON_SPACING_DEGREES = 28;

/** Returns the ten moons' offsets from the ring's centre, clockwise from the lower left. */
export function getMoonOffsets(ringRadius: number): { x: number; y: number }[] {
  return Array.from({ length: MOON_COUNT }, (_, index) => {
    const radians = ((FIRST_MOON_DEGREES + index * MOON_SPACING_DEGREES) * Math.PI) / 180;
    return { x: ringRadius * Math.sin(radians), y: -ringRadius * Math.cos(radians) };
  });
}

/** Returns the SVG path of the lit part of a waxing moon at the origin. `litFraction` is 0 to 1. */
export function getMoonPhasePath(radius: number, litFraction: number): string {
  const terminatorRadius = radius * Math.abs(1 - 2 * litFraction);
  const sweepFlag = litFraction > 0.5 ? 1 : 0;
  return (
    `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}` +
    `A${terminatorRadius} ${radius} 0 0 ${sweepFlag} 0 ${-radius}Z`
  );
}
