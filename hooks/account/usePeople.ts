import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import {
  fetchPeople,
  grantRole,
  liftPublishingBar,
  revokeRole,
  type RoleAssignment,
} from '@/services/api/people';
import { PRIVATE_QUERY_KEY } from '@/services/queryOptions';
import type { User } from '@/types/account';

const PEOPLE_QUERY_KEY = [...PRIVATE_QUERY_KEY, 'people'];

export function usePeople({ includeFormer = false } = {}) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...PEOPLE_QUERY_KEY, { includeFormer }],
    queryFn: () => fetchPeople(apiClient, includeFormer),
    staleTime: 0,
  });
}

/** Keeps a person without any role in the cached list, so that their open sheet stays open. */
function usePersonCacheUpdate() {
  const { queryClient, session } = useServices();
  return (person: User) => {
    session.updateUser(person);
    queryClient.setQueriesData<User[]>(
      { queryKey: PEOPLE_QUERY_KEY },
      (people) =>
        people &&
        [...people.filter(({ id }) => id !== person.id), person].sort((left, right) =>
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
    onSuccess: usePersonCacheUpdate(),
  });
}

export function usePublishingBarLift() {
  const { apiClient } = useServices();
  const updatePerson = usePersonCacheUpdate();
  return useMutation({
    mutationFn: (person: User) => liftPublishingBar(apiClient, person.id),
    onSuccess: (_result, person) => updatePerson({ ...person, isPublishingBarred: false }),
  });
}
