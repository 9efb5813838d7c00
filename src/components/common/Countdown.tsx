import { useFormat } from '../../hooks/useLocale';
import { useLock } from '../../hooks/useStores';
import { Text } from './Text';

export function Countdown({ until }: { until: Date }) {
  const { now } = useLock();
  return (
    <Text role="timer" variant="display" centred>
      {useFormat().countdown(until, now)}
    </Text>
  );
}
