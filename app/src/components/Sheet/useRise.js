import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

const DISTANCE = 24;
const MOTION = { duration: 160, easing: Easing.out(Easing.cubic), toValue: 0, useNativeDriver: Platform.OS !== 'web' };

/** The style of something that rises a little into place as it appears. */
export const useRise = () => {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));

  useEffect(() => {
    const motion = Animated.timing(translateY, MOTION);
    motion.start();

    return motion.stop;
  }, [translateY]);

  return { transform: [{ translateY }] };
};
