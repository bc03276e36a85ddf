import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePeople } from '@/hooks/account/usePeople';
import { useSession } from '@/hooks/account/useSession';
import type { User } from '@/types/account';

import { AddPersonSheet } from './AddPersonSheet';
import { PersonSheet } from './PersonSheet';

const GROUPS = [
  {
    name: 'editors',
    icon: 'ribbon-outline',
    includes: (person: User) => person.roles.includes('editor'),
  },
  {
    name: 'contributors',
    icon: 'create-outline',
    includes: (person: User) => person.roles.includes('contributor'),
  },
  { name: 'barred', icon: 'ban-outline', includes: (person: User) => person.isPublishingBarred },
] as const;

function PeopleGroups({ people, onSelect }: { people: User[]; onSelect: (id: string) => void }) {
  const { t } = useTranslation();
  const { user } = useSession();
  return GROUPS.filter(({ includes }) => people.some(includes)).map(({ name, icon, includes }) => (
    <ListSection key={name} title={t(`people.groups.${name}`)}>
      {people.filter(includes).map(({ id, displayName, email }) => (
        <ListRow
          key={id}
          icon={icon}
          title={displayName ?? email}
          subtitle={displayName ? email : undefined}
          value={id === user?.id ? t('people.you') : undefined}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListSection>
  ));
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const query = usePeople();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPerson = query.data?.find(({ id }) => id === selectedId);

  const footer = query.data && (
    <ActionBar>
      <Button
        icon="person-add-outline"
        label={t('people.add')}
        style={{ flexGrow: 1 }}
        onPress={() => setIsAdding(true)}
      />
    </ActionBar>
  );
  return (
    <StackScreen title={t('people.title')} fallbackHref="/account" footer={footer}>
      <AppText color="textSecondary">{t('people.introduction')}</AppText>
      <QueryView query={query} shape="rows">
        {(people) => <PeopleGroups people={people} onSelect={setSelectedId} />}
      </QueryView>
      {isAdding && <AddPersonSheet onClose={() => setIsAdding(false)} />}
      {selectedPerson && (
        <PersonSheet person={selectedPerson} onClose={() => setSelectedId(null)} />
      )}
    </StackScreen>
  );
}
