import { useFormat } from '../../hooks/useLocale';
import { useLock, useServices } from '../../hooks/useStores';
import { Text } from './Text';

export function Countdown({ until }: { until: Date }) {
  // The lock's tick redraws this. Its time can be a second old, which would show 5:01 for five minutes.
  useLock();
  const now = useServices().now();
  return (
    <Text role="timer" variant="display" centred>
      {useFormat().countdown(until, now)}
    </Text>
  );
}
