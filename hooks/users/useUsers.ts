import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import {
  fetchUsers,
  grantRole,
  removePublishingBan,
  revokeRole,
  type RoleAssignment,
} from '@/services/api/users';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import { updateCachedQueries } from '@/services/updateCachedQueries';
import type { User } from '@/types/account';

const USERS_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'users'];

export function useUsers({ includeFormer = false } = {}) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...USERS_QUERY_KEY, { includeFormer }],
    queryFn: () => fetchUsers(apiClient, includeFormer),
    staleTime: 0,
  });
}

/** Keeps a user without any role in the cached list, so that their open sheet stays open. */
function useUserCacheUpdate() {
  const { queryClient, session } = useServices();
  return (user: User) => {
    session.updateUser(user);
    updateCachedQueries<User[]>(
      queryClient,
      USERS_QUERY_KEY,
      (users) =>
        users &&
        [...users.filter(({ id }) => id !== user.id), user].sort((left, right) =>
          left.email.localeCompare(right.email),
        ),
    );
  };
}

export function useRoleChange() {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: ({ isGranted, ...assignment }: RoleAssignment & { isGranted: boolean }) =>
      (isGranted ? grantRole : revokeRole)(apiClient, assignment),
    onSuccess: useUserCacheUpdate(),
  });
}

export function usePublishingBanRemoval() {
  const { apiClient } = useServices();
  const updateCachedUser = useUserCacheUpdate();
  return useMutation({
    mutationFn: (user: User) => removePublishingBan(apiClient, user.id),
    onSuccess: (_result, user) => updateCachedUser({ ...user, isPublishingBarred: false }),
  });
}
