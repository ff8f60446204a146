import type { ReactElement } from 'react';
import type { ImageSourcePropType } from 'react-native';

import paleMoon from '../../assets/images/moons/pale.webp';
import violetMoon from '../../assets/images/moons/violet.webp';
import { weekImages } from '../../assets/weekImages';
import { Illustration } from '../ui/Illustration';

const IMAGES: Record<string, ImageSourcePropType> = {
  ...weekImages,
  'moons/pale': paleMoon,
  'moons/violet': violetMoon,
};

interface WidgetImageProps {
  imageKey: string | null;
  width: number;
}

export function WidgetImage({ imageKey, width }: WidgetImageProps): ReactElement | null {
  const source = imageKey === null ? undefined : IMAGES[imageKey];
  return source ? <Illustration source={source} width={width} /> : null;
}
