import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { requestSignInCode, updateProfile } from '@/services/api/account';

export function useCodeRequest() {
  const { apiClient } = useServices();
  return useMutation({ mutationFn: (email: string) => requestSignInCode(apiClient, email) });
}

export function useSignIn() {
  return useMutation({ mutationFn: useServices().account.signIn });
}

export function useDisplayNameUpdate() {
  const { apiClient, session } = useServices();
  return useMutation({
    mutationFn: (displayName: string) => updateProfile(apiClient, { displayName }),
    onSuccess: session.updateUser,
  });
}

export function useAccountExport() {
  return useMutation({ mutationFn: useServices().account.shareExport });
}

export function useAccountDeletion() {
  return useMutation({ mutationFn: useServices().account.deleteAccount });
}
