import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { Icon } from '../common/Icon';

/** How far each star of the arc sits below the middle one. */
const DROPS = [44, 14, 0, 14, 44];

function Star({ drop, delay }: { drop: number; delay: number }) {
  const scale = useSharedValue(0);
  useEffect(
    () => scale.set(withDelay(delay, withSpring(1, { dampingRatio: 0.5 }))),
    [scale, delay],
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: drop }, { scale: scale.get() }],
  }));

  return (
    <Animated.View style={style}>
      <Icon name="star" size={drop === 0 ? 48 : 36} color="child" />
    </Animated.View>
  );
}

export function StarBurst() {
  return (
    <View className="flex-row items-center gap-2">
      {DROPS.map((drop, index) => (
        <Star key={index} drop={drop} delay={index * 100} />
      ))}
    </View>
  );
}
