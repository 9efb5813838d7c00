import { useMutation } from '@tanstack/react-query';
import { haptics } from '../utils/haptics';

/** Something that a tap starts and that can fail. `then` runs only if the screen is still there. */
export function useAction<Input = void, Result = void>(
  action: (input: Input) => Promise<Result>,
  then?: (result: Result, input: Input) => void,
) {
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: haptics.error,
  });
  return {
    run: (input: Input) => mutate(input, { onSuccess: (result) => then?.(result, input) }),
    busy: isPending,
    error,
    result: data,
  };
}
