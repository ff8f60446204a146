import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A pinch that ends below this scale looks unzoomed, so it returns to 1 and swipes work again. */
const MIN_ZOOMED_SCALE = 1.2;
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 16;
/** A swipe is judged by where it would be after moving on at its last velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.2;

interface PagerOptions {
  index: number;
  pageCount: number;
  width: number;
  height: number;
  onIndexChange(index: number): void;
}

export interface PagerTransform {
  /** The index in view, which is fractional during a swipe. */
  position: SharedValue<number>;
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

/** Pinch and double tap zoom the page. A drag moves a zoomed page, and otherwise turns the page. */
export function usePagerGestures({
  index,
  pageCount,
  width,
  height,
  onIndexChange,
}: PagerOptions): {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  transform: PagerTransform;
} {
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  /** False for a drag that began on a zoomed page or became a pinch. */
  const isSwiping = useSharedValue(false);

  useEffect(() => {
    position.set(withTiming(index));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, pageCount, position, scale, offsetX, offsetY]);

  const moveZoomedPage = (x: number, y: number): void => {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -overflow * width, overflow * width));
    offsetY.set(clamp(y, -overflow * height, overflow * height));
  };

  /** Animates to `targetScale`, keeping the point (`x`, `y`) of the unzoomed page where it is. */
  const animateZoom = (targetScale: number, x: number, y: number): void => {
    'worklet';
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming((x - width / 2) * (1 - targetScale)));
    offsetY.set(withTiming((y - height / 2) * (1 - targetScale)));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwiping.set(false);
      const previousScale = scale.get();
      scale.set(clamp(previousScale * scaleChange, 1, MAX_SCALE));
      // The point between the fingers stays where it is.
      const ratio = scale.get() / previousScale;
      moveZoomedPage(
        offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
        offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      );
    },
    onDeactivate: () => {
      'worklet';
      if (scale.get() < MIN_ZOOMED_SCALE) {
        animateZoom(1, 0, 0);
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      animateZoom(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      isSwiping.set(numberOfPointers === 1 && scale.get() === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      if (isSwiping.get()) {
        position.set(clamp(position.get() - changeX / width, 0, pageCount - 1));
      } else if (scale.get() >= MIN_ZOOMED_SCALE) {
        moveZoomedPage(offsetX.get() + changeX, offsetY.get() + changeY);
      }
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const projection = position.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / width;
      const step = isSwiping.get() ? clamp(Math.round(projection) - index, -1, 1) : 0;
      const targetIndex = clamp(index + step, 0, pageCount - 1);
      position.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    },
  });

  const gesture = useSimultaneousGestures(pinch, doubleTap, pan);
  return { gesture, transform: { position, scale, offsetX, offsetY } };
}
