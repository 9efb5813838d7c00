import type { Cause, CauseChoice } from '@lamplit/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAction } from './useAction';
import { useSaved, useStores } from './useStores';

const useCauseKey = () => ['cause', useSaved((saved) => saved.session?.account.id)];

export function useCause() {
  const { api } = useStores();
  return useQuery({ queryKey: useCauseKey(), queryFn: api.cause.read, staleTime: 0 });
}

export function useChooseCause(then: (cause: Cause) => void) {
  const { api } = useStores();
  const queries = useQueryClient();
  const key = useCauseKey();
  return useAction(async (choice: CauseChoice) => {
    const cause = await api.cause.choose(choice);
    queries.setQueryData(key, cause);
    return cause;
  }, then);
}
