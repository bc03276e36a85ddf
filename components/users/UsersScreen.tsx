import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSession } from '@/hooks/account/useSession';
import { useUsers } from '@/hooks/users/useUsers';
import type { User } from '@/types/account';

import { AddUserSheet } from './AddUserSheet';
import { UserSheet } from './UserSheet';

const GROUPS = [
  {
    name: 'editors',
    icon: 'ribbon-outline',
    includes: (user: User) => user.roles.includes('editor'),
  },
  {
    name: 'contributors',
    icon: 'create-outline',
    includes: (user: User) => user.roles.includes('contributor'),
  },
  { name: 'banned', icon: 'ban-outline', includes: (user: User) => user.isPublishingBarred },
] as const;

function UserGroups({ users, onSelect }: { users: User[]; onSelect: (id: string) => void }) {
  const { t } = useTranslation();
  const { user: currentUser } = useSession();
  return GROUPS.filter(({ includes }) => users.some(includes)).map(({ name, icon, includes }) => (
    <ListSection key={name} title={t(`users.groups.${name}`)}>
      {users.filter(includes).map(({ id, displayName, email }) => (
        <ListRow
          key={id}
          icon={icon}
          title={displayName ?? email}
          subtitle={displayName ? email : undefined}
          value={id === currentUser?.id ? t('users.you') : undefined}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListSection>
  ));
}

export function UsersScreen() {
  const { t } = useTranslation();
  const query = useUsers();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedUser = query.data?.find(({ id }) => id === selectedId);

  const footer = query.data && (
    <ActionBar>
      <Button
        icon="person-add-outline"
        label={t('users.add')}
        style={{ flexGrow: 1 }}
        onPress={() => setIsAdding(true)}
      />
    </ActionBar>
  );
  return (
    <StackScreen title={t('users.title')} fallbackHref="/account" footer={footer}>
      <AppText color="textSecondary">{t('users.introduction')}</AppText>
      <QueryView query={query} shape="rows">
        {(users) => <UserGroups users={users} onSelect={setSelectedId} />}
      </QueryView>
      {isAdding && <AddUserSheet onClose={() => setIsAdding(false)} />}
      {selectedUser && <UserSheet user={selectedUser} onClose={() => setSelectedId(null)} />}
    </StackScreen>
  );
}
