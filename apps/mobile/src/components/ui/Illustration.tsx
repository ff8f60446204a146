import { memo, type ReactElement } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';

interface IllustrationProps {
  source: ImageSourcePropType;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  borderRadius?: number;
  /** Without it the picture is decorative, and screen readers skip it. */
  label?: string;
}

export const Illustration = memo(function Illustration({
  source,
  width,
  height = width,
  borderRadius,
  label,
}: IllustrationProps): ReactElement {
  return (
    <Image
      source={source}
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      accessibilityLabel={label}
      resizeMode="contain"
      fadeDuration={0}
      style={{ width, height, borderRadius }}
    />
  );
});
