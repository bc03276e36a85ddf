import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useSession } from '@/hooks/account/useSession';
import { useUserRefresh } from '@/hooks/account/useUserRefresh';
import type { Role } from '@/types/account';

import { ExpiredSessionGuard } from './ExpiredSessionGuard';
import { SignInPrompt } from './SignInPrompt';

interface RoleGateProps extends PropsWithChildren {
  /** Every account is an educator. */
  requiredRole?: Role;
  /** Tells a visitor what signing in is for. */
  promptMessage?: string;
}

/** Wraps a whole screen. The server enforces the role; this explains it. */
export function RoleGate({ requiredRole = 'educator', promptMessage, children }: RoleGateProps) {
  const { t } = useTranslation();
  const { user, hasRole } = useSession();
  useUserRefresh();

  if (!user) return <SignInPrompt message={promptMessage} />;
  return (
    // The key discards the screen's state when someone else signs in.
    <ExpiredSessionGuard key={user.id}>
      {hasRole(requiredRole) ? (
        children
      ) : (
        <StackScreen fallbackHref="/account">
          <StatusView
            icon="lock-closed-outline"
            title={t(requiredRole === 'editor' ? 'auth.denied.editor' : 'auth.denied.contributor')}
            message={t('auth.denied.message', { email: user.email })}
          />
        </StackScreen>
      )}
    </ExpiredSessionGuard>
  );
}
