import type { ImageSourcePropType } from 'react-native';

import { articleImages } from '../assets/articleImages';
import { exerciseImages } from '../assets/exerciseImages';

const images = { ...articleImages, ...exerciseImages };

/** The width of a cover or an exercise illustration divided by its height. */
export const ILLUSTRATION_ASPECT_RATIO = 4 / 3;

/** Returns the bundled image that an article, a shelf or a routine refers to as `key`. */
export function getContentImage(key: string): ImageSourcePropType {
  const image = images[key];
  if (!image) {
    throw new Error(`Image key "${key}" is in neither articleImages nor exerciseImages.`);
  }
  return image;
}
