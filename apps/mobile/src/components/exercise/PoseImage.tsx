import type { ReactElement } from 'react';

import { getContentImage, ILLUSTRATION_ASPECT_RATIO } from '../../content/images';
import { Illustration } from '../ui/Illustration';

export function PoseImage({ imageKey, width }: { imageKey: string; width: number }): ReactElement {
  return (
    <Illustration
      source={getContentImage(imageKey)}
      width={width}
      height={width / ILLUSTRATION_ASPECT_RATIO}
    />
  );
}
