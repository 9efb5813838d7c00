import type { ComponentProps } from 'react';
import { Button } from './Button';
import { Failure } from './Failure';

interface Props extends ComponentProps<typeof Button> {
  of: { busy: boolean; error: Error | null };
}

/** A screen's main button, with the reason right above it when its action fails. */
export function Submit({ of, ...button }: Props) {
  return (
    <>
      <Failure error={of.error} />
      <Button busy={of.busy} {...button} />
    </>
  );
}
