import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { CatchUpStrip } from '@/components/CatchUpStrip';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { TopBar } from '@/core/frame/TopBar';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { MailList } from '../components/box-lists';
import { MailSearch } from '../components/MailSearch';
import { SelectionBar } from '../components/SelectionBar';
import {
  DraftList,
  FilingWaitsStrip,
  NotSentStrip,
  OUTBOX,
  OutboxList,
  useUnsentBoxes,
} from '../components/unsent-mail';
import { DRAFTS, useBoxes } from '../hooks/use-boxes';
import { useChosenBox } from '../hooks/use-chosen-box';
import { useSelection } from '../hooks/use-selection';
import { composeNew } from '../open-compose';
import { useReadingTexts } from '../reading-texts';
import { useMailTexts } from '../texts';

export function MailHome() {
  const t = useMailTexts();
  const reading = useReadingTexts();
  const [isSearching, setSearching] = useState(false);
  const { mail } = useSession();
  const unsentBoxes = useUnsentBoxes();
  const boxes = useBoxes().flatMap((box) => (box.id === 'sent' ? [...unsentBoxes, box] : box));
  const [chosen, choose] = useChosenBox(boxes);
  const selection = useSelection(chosen.id);
  if (isSearching) return <MailSearch close={() => setSearching(false)} />;

  function showBox(id: string) {
    selection.end();
    choose(id);
  }
  const bar = selection.ids ? (
    <SelectionBar mails={selection.mails} end={selection.end} />
  ) : (
    <TopBar title={t('mail')}>
      <IconButton icon={Search} label={reading('search')} onPress={() => setSearching(true)} />
      <IconButton icon={Tags} label={t('categories')} onPress={() => goTo('MailCategories')} />
      <IconButton icon={SquarePen} label={t('compose')} onPress={composeNew} />
    </TopBar>
  );
  return (
    <Screen header={bar}>
      <CatchUpStrip sync={mail.mailbox.sync} />
      <NotSentStrip />
      <FilingWaitsStrip />
      <Tabs label={t('boxes')} tabs={boxes} chosenId={chosen.id} onChoose={showBox} />
      {chosen.id === DRAFTS ? (
        <DraftList />
      ) : chosen.id === OUTBOX ? (
        <OutboxList />
      ) : (
        <MailList key={chosen.id} box={chosen} selection={selection} />
      )}
    </Screen>
  );
}
