import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { lightTheme } from '../../theme';
import { MoonDisc } from './MoonDisc';

const CRATERS = [
  { cx: 33, cy: 32, r: 10 },
  { cx: 62, cy: 25, r: 4.5 },
  { cx: 82, cy: 38, r: 3 },
  { cx: 66, cy: 60, r: 14 },
  { cx: 18, cy: 52, r: 3 },
  { cx: 34, cy: 68, r: 6.5 },
  { cx: 50, cy: 85, r: 3 },
];

/** Pale in both themes, since it is only drawn on the hero gradient. */
export function FullMoon({ diameter }: { diameter: number }): ReactElement {
  return (
    <MoonDisc diameter={diameter} theme={lightTheme}>
      {CRATERS.map((crater) => (
        <Circle key={crater.cx} {...crater} fill={lightTheme.colors.secondary} opacity={0.11} />
      ))}
    </MoonDisc>
  );
}
