import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';

import { type ColorName, useTheme } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export const Icon = memo(function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
