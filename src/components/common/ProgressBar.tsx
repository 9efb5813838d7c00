import { View } from 'react-native';

export function ProgressBar({ label, value }: { label: string; value: number }) {
  const percent = Math.floor(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full flex-row overflow-hidden rounded-full bg-line"
    >
      <View className="rounded-full bg-action" style={{ width: `${percent}%` }} />
    </View>
  );
}
