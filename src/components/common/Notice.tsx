import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { TINT, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text: string;
  /** Something that just happened, which a screen reader should say at once. */
  urgent?: boolean;
}

/** A tinted note. Its children are the buttons that answer it. */
export function Notice({
  tone = 'parent',
  icon = 'info-outline',
  title,
  text,
  urgent,
  children,
}: Props) {
  // iOS has no live regions.
  useEffect(() => {
    if (urgent) AccessibilityInfo.announceForAccessibility(title ?? text);
  }, [urgent, title, text]);

  const edge = tone === 'danger' ? 'border-2 border-danger' : '';
  return (
    <View
      role={urgent ? 'alert' : undefined}
      className={`gap-3 rounded-2xl p-4 ${TINT[tone]} ${edge}`}
    >
      <View className="flex-row gap-3">
        <Icon name={icon} color={`${tone}-ink`} />
        <View className="flex-1 justify-center gap-0.5">
          {title && (
            <Text variant="strong" color={`${tone}-ink`}>
              {title}
            </Text>
          )}
          <Text variant="small">{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
