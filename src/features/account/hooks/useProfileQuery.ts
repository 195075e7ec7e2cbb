import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { accountApiAtom } from '../../../atoms/accountAtoms';
import type { Profile } from '../../../models/Profile';

export function useProfileQuery(token: string): UseQueryResult<Profile> {
  const api = useAtomValue(accountApiAtom);
  return useQuery({
    queryKey: ['profile', token],
    queryFn: () => api.getProfile(token),
  });
}
