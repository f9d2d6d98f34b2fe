import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * Starts at 0 and runs `createAnimation` on the UI thread from mount. Reanimated skips the
 * animation to its end when the system asks for reduced motion.
 */
export function useAnimatedProgress(createAnimation: () => number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(createAnimation());
  }, [progress, createAnimation]);
  return progress;
}
