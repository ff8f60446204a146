import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

const FIGURE_PATH =
  'M424 318C424 296 440 282 462 282C500 282 530 306 560 336C588 362 606 384 598 414C596 424 600 431 610 434C716 466 782 548 782 648C782 780 672 884 532 884C404 884 296 802 262 686C304 730 356 752 412 748C494 742 548 680 541 606C536 550 506 516 474 470C444 426 424 372 424 318Z';
const HEART_PATH = 'M0 10C-6 5-12 1-12-4.5A6.5 6.5 0 0 1 0-7.5A6.5 6.5 0 0 1 12-4.5C12 1 6 5 0 10Z';

interface BrandMarkProps {
  height: number;
  color?: string;
  heartColor?: string;
}

/** The logo. It shows a bump, so it must not appear after a loss. */
export function BrandMark({
  height,
  color = '#FFE7C2',
  heartColor = '#E85793',
}: BrandMarkProps): ReactElement {
  return (
    <Svg aria-hidden width={height * (540 / 780)} height={height} viewBox="252 110 540 780">
      <Circle cx={470} cy={186} r={70} fill={color} />
      <Path d={FIGURE_PATH} fill={color} />
      <Path d={HEART_PATH} fill={heartColor} transform="translate(662 654) rotate(10) scale(5.6)" />
    </Svg>
  );
}
