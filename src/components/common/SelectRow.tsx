import { useState } from 'react';
import { dotted } from '../../utils/bidi';
import { Choices, type ChoicesProps } from './Choices';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export function SelectRow<Value extends string | number>({
  icon,
  ...choices
}: ChoicesProps<Value> & { icon: IconName }) {
  const [open, setOpen] = useState(false);
  const chosen = choices.options.find(({ value }) => value === choices.value);
  const detail = dotted([chosen?.label, chosen?.hint]);

  return (
    <>
      <Row
        icon={icon}
        label={choices.label}
        detail={detail}
        disabled={choices.disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={choices.label} onClose={() => setOpen(false)}>
          <Choices
            {...choices}
            onChange={(value) => {
              setOpen(false);
              choices.onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
