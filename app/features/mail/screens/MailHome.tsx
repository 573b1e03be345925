import SquarePen from 'lucide-react-native/icons/square-pen';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useStore } from 'zustand';
import { CatchUpStrip } from '@/components/CatchUpStrip';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { TopBar } from '@/core/frame/TopBar';
import { goTo, showOverHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { DraftList, MailList } from '../components/box-lists';
import { DRAFTS, useBoxes, type Box } from '../hooks/use-boxes';
import { useMailTexts } from '../texts';

export function MailHome() {
  const t = useMailTexts();
  const [chosenId, choose] = useState('focused');
  const { mail } = useSession();
  const hasDrafts = useStore(mail.drafts.table.rows, (rows) => rows.size > 0);
  const boxes = useBoxes().flatMap((box) =>
    box.id === 'sent' && hasDrafts ? [{ id: DRAFTS, name: t('drafts'), unread: 0 }, box] : box,
  );
  const [first] = boxes as [Box, ...Box[]];
  const chosen = boxes.find(({ id }) => id === chosenId) ?? first;
  const bar = (
    <TopBar title={t('mail')}>
      <IconButton icon={Tags} label={t('categories')} onPress={() => goTo('MailCategories')} />
      <IconButton
        icon={SquarePen}
        label={t('compose')}
        onPress={() => showOverHome('compose/new', 'ComposeMail', { draftKey: 'new' })}
      />
    </TopBar>
  );
  return (
    <Screen header={bar}>
      <CatchUpStrip sync={mail.mailbox.sync} />
      <Tabs label={t('boxes')} tabs={boxes} chosenId={chosen.id} onChoose={choose} />
      {chosen.id === DRAFTS ? <DraftList /> : <MailList key={chosen.id} box={chosen} />}
    </Screen>
  );
}
