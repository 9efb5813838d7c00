import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW = 'flex-row items-center gap-3 px-4 py-3';

interface Content {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Sits beside the label, or under it when there is no room. */
  tag?: ReactNode;
}

function RowContent({ label, detail, icon, tone = 'parent', tag }: Content) {
  return (
    <>
      {icon && <IconBadge name={icon} tone={tone} size={36} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" color={tone === 'danger' ? 'danger-ink' : 'ink'}>
            {label}
          </Text>
          {tag}
        </View>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export function Row({
  onPress,
  disabled,
  ...content
}: Content & { onPress?(): void; disabled?: boolean }) {
  if (!onPress) {
    return (
      <View accessible className={ROW}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} disabled={disabled} className={ROW}>
      <RowContent {...content} />
      {!disabled && <Icon name="chevron-right" color="outline" />}
    </Touchable>
  );
}

interface SwitchProps extends Content {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes a far larger target than the system's own. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchProps) {
  const track = `${value ? 'justify-end bg-action' : 'bg-outline'} ${disabled ? 'opacity-50' : ''}`;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={ROW}
    >
      <RowContent {...content} />
      <View className={`w-14 flex-row rounded-full p-1 ${track}`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
          {value && <Icon name="check" size={16} color="action-ink" />}
        </View>
      </View>
    </Touchable>
  );
}
