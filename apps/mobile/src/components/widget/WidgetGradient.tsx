import type { ReactElement } from 'react';

import type { WidgetPalette } from '../../domain/widgetPalettes';
import { GradientFill } from '../ui/GradientFill';

interface WidgetGradientProps {
  palette: WidgetPalette;
  borderRadius: number;
}

export function WidgetGradient({ palette, borderRadius }: WidgetGradientProps): ReactElement {
  return (
    <GradientFill
      colors={[palette.gradientStart, palette.gradientEnd]}
      angle={150}
      borderRadius={borderRadius}
    />
  );
}
