import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function IconButton({ icon, label, onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="items-center justify-center rounded-full"
    >
      <Icon name={icon} />
    </Touchable>
  );
}
