import { useEffect, type ComponentProps } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Lamp } from './Lamp';

/** Reanimated holds it still when the phone asks for reduced motion. */
export function BobbingLamp(props: ComponentProps<typeof Lamp>) {
  const lift = useSharedValue(0);
  useEffect(() => lift.set(withRepeat(withTiming(-5, { duration: 1500 }), -1, true)), [lift]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: lift.get() }] }));

  return (
    <Animated.View style={style}>
      <Lamp {...props} />
    </Animated.View>
  );
}
