import { isShutOut } from '@eme/protocol/features/people/api';
import Ban from 'lucide-react-native/icons/ban';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { PersonRow } from '../components/PersonRow';
import { usePeopleTexts } from '../texts';

export function BlockedPeople() {
  const t = usePeopleTexts();
  const { relations } = useSession();
  const shutOut = [...useStore(relations.table.rows).values()].filter(({ stance }) => isShutOut(stance));
  return (
    <Screen header={<ScreenHeader title={t('blockedPeople')} />}>
      {shutOut.length === 0 ? (
        <EmptyState icon={Ban} title={t('nobodyBlocked')} hint={t('nobodyBlockedHint')} />
      ) : (
        <List
          data={shutOut}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item: { userId, stance } }) => (
            <PersonRow
              key={userId}
              userId={userId}
              subtitle={t(stance === 'blocked' ? 'isBlocked' : 'isDeclined')}
              trailing={
                <Button
                  look="outline"
                  label={t(stance === 'blocked' ? 'unblock' : 'allow')}
                  onPress={() => runAction(() => relations.change(userId, 'none'))}
                />
              }
            />
          )}
          ListFooterComponent={BottomInset}
        />
      )}
    </Screen>
  );
}
