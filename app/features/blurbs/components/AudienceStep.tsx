import { circleOf, listIdOf, type Audience, type AudienceName } from '@eme/client/features/blurbs/index';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { runAction } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { useSortedPeople } from '@/features/people';
import { AUDIENCE_ICONS, useAudienceNames } from '../hooks/use-audience-names';
import { useBlurbs } from '../hooks/use-blurbs';
import { useAudienceTexts } from '../audience-texts';
import { Chip, Chips } from './Chip';
import { FriendChecklist } from './FriendChecklist';
import { ListForm } from './ListSheet';

const GROUPS_AT_FIRST = 3;

const isSame = (a: AudienceName, b: AudienceName) => a.kind === b.kind && a.id === b.id;

function GroupReaders({ userIds }: { userIds: string[] }) {
  const t = useAudienceTexts();
  const names = useSortedPeople(userIds).map(({ displayName }) => displayName);
  return <Paragraph text={t('groupReaders', { names: names.join(', ') })} />;
}

interface Props {
  /** Missing for a blurb whose audience this device was not told. */
  start?: Audience;
  /** The live blurb whose audience is being changed. */
  blurbId?: string;
  onDone: (audience: Audience) => unknown;
}

/** Nothing changes until Done, and Done applies it. */
export function AudienceStep({ start = { kind: 'only', ids: [] }, blurbId, onDone }: Props) {
  const t = useAudienceTexts();
  const common = useCommonTexts();
  const nameOf = useAudienceNames();
  const { audiences } = useSession().blurbs;
  const ticksOf = (audience: Audience) => {
    const ids = audience.kind === 'all' ? [] : audiences.tickedIn(audience);
    return { audience: { kind: audience.kind, id: audience.id, ids }, startedAs: ids };
  };
  const [{ audience, startedAs }, setChoice] = useState(() => ticksOf(start));
  const [showsAllGroups, setShowsAllGroups] = useState(false);
  const [isMakingList, setMakingList] = useState(false);
  const { lists, groupIds, readerIds, other } = useBlurbs(({ lists, own }) => ({
    lists: lists.named(),
    groupIds: audiences.groupIds(),
    readerIds: audiences.readersOf(audience, listIdOf(audience) ? audience.ids : undefined),
    other: own
      .circles()
      .some(
        (circle) => circle.blurbId !== blurbId && circle.audience && circleOf(circle.audience) === circleOf(audience),
      ),
  }));

  const choose = (name: AudienceName) => setChoice(ticksOf(isSame(name, start) ? start : audiences.named(name)));
  if (isMakingList) {
    const chooseNew = (id?: string) => {
      if (id) choose({ kind: 'list', id });
      setMakingList(false);
    };
    return <ListForm onDone={chooseNew} />;
  }

  const shownGroupIds = groupIds.filter((id, index) => showsAllGroups || index < GROUPS_AT_FIRST || id === audience.id);
  const names: AudienceName[] = [
    { kind: 'all' },
    { kind: 'close' },
    ...lists.map(({ id }) => ({ kind: 'list' as const, id })),
    ...shownGroupIds.map((id) => ({ kind: 'group' as const, id })),
    { kind: 'except' },
    { kind: 'only' },
  ];
  const changesList = audience.kind === 'close' || audience.kind === 'list';
  return (
    <>
      {audiences.needsConfirming(audience) && <NoticeStrip icon={TriangleAlert} text={t('restoredList')} />}
      <Gutter>
        <Chips label={t('audience')}>
          {names.map((name) => (
            <Chip
              key={`${name.kind}/${name.id}`}
              icon={AUDIENCE_ICONS[name.kind]}
              label={nameOf(name)}
              chosen={isSame(name, audience)}
              onPress={() => !isSame(name, audience) && choose(name)}
            />
          ))}
          {shownGroupIds.length < groupIds.length && (
            <Chip icon={Ellipsis} label={t('moreGroups')} onPress={() => setShowsAllGroups(true)} />
          )}
          <Chip icon={Plus} label={t('newList')} onPress={() => setMakingList(true)} />
        </Chips>
      </Gutter>
      {listIdOf(audience) && (
        <FriendChecklist
          key={listIdOf(audience)}
          ids={audience.ids}
          onChange={(ids) => setChoice({ audience: { ...audience, ids }, startedAs })}
        />
      )}
      {audience.kind === 'group' && <GroupReaders userIds={readerIds} />}
      <Paragraph text={[changesList && t('changesList'), t('audienceSecret')].filter(Boolean).join(' ')} />
      {blurbId && other && <NoticeStrip icon={TriangleAlert} text={t('replacesOther')} />}
      <Gutter>
        <Button
          label={`${common('done')} · ${t('people', { count: readerIds.length })}`}
          onPress={() =>
            runAction(
              () => audiences.confirm(audience, startedAs),
              () => void onDone(audience),
            )
          }
        />
      </Gutter>
    </>
  );
}
