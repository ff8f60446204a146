import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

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

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const previousScale = scale.get();
      scale.set(clamp(previousScale * scaleChange, 1, MAX_SCALE));
      // The point between the fingers stays where it is.
      const ratio = scale.get() / previousScale;
      moveZoomedPage(
        offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
        offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      );
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      offsetX.set(withTiming((x - width / 2) * (1 - targetScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - targetScale)));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (scale.get() > 1) {
        moveZoomedPage(offsetX.get() + changeX, offsetY.get() + changeY);
      } else if (numberOfPointers === 1) {
        position.set(clamp(position.get() - changeX / width, 0, pageCount - 1));
      }
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const projection = position.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / width;
      const step = scale.get() > 1 ? 0 : clamp(Math.round(projection) - index, -1, 1);
      const targetIndex = clamp(index + step, 0, pageCount - 1);
      position.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    },
  });

  const gesture = useSimultaneousGestures(pinch, doubleTap, pan);
  return { gesture, transform: { position, scale, offsetX, offsetY } };
}
