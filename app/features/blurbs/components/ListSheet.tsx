import { useState } from 'react';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { runAction, showProblem } from '@/components/toasts';
import { useSession } from '@/core/session';
import { closeSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { useAudienceTexts } from '../audience-texts';
import { FriendChecklist } from './FriendChecklist';

/** Makes a named list, or changes one. Close friends is a list too, whose name is fixed. */
export function ListForm({ listId, onDone }: { listId?: string; onDone: (savedId?: string) => void }) {
  const t = useAudienceTexts();
  const { lists, audiences } = useSession().blurbs;
  const isNamed = listId !== 'close';
  const audienceOf = (id: string) => (isNamed ? ({ kind: 'list', id } as const) : ({ kind: 'close' } as const));
  const [startedAs] = useState(() => (listId ? audiences.tickedIn(audiences.named(audienceOf(listId))) : []));
  const [ids, setIds] = useState(startedAs);
  const [name, setName] = useState(() => (listId && lists.nameOf(listId)) ?? '');
  const [reason, setReason] = useState<string>();

  async function save() {
    const named = isNamed ? await lists.name(name, listId) : ({ ok: true, value: 'close' } as const);
    if (!named.ok)
      return named.problem.fields?.name ? setReason(named.problem.fields.name) : showProblem(named.problem);
    await runAction(
      () => audiences.confirm({ ...audienceOf(named.value), ids }, startedAs),
      () => onDone(named.value),
    );
  }

  async function remove(id: string) {
    const question = { title: t('deleteListTitle', { name }), message: t('deleteListHint'), action: t('deleteList') };
    if (await askToConfirm({ ...question, danger: true }))
      await runAction(
        () => lists.remove(id),
        () => onDone(),
      );
  }

  return (
    <>
      {isNamed && (
        <Gutter>
          <TextField
            label={t('listName')}
            placeholder={t('listExample')}
            value={name}
            reason={reason}
            onChangeText={(text) => {
              setName(text);
              setReason(undefined);
            }}
          />
        </Gutter>
      )}
      <FriendChecklist ids={ids} onChange={setIds} />
      <Paragraph text={t('listHint')} />
      <Gutter>
        <Button label={`${t('saveList')} · ${t('people', { count: ids.length })}`} onPress={save} />
        {isNamed && listId && <Button look="quiet" label={t('deleteList')} onPress={() => remove(listId)} />}
      </Gutter>
    </>
  );
}

export function ListSheet({ listId }: { listId?: string }) {
  const t = useAudienceTexts();
  const blurbTexts = useBlurbTexts();
  return (
    <Sheet title={listId === 'close' ? blurbTexts('close') : t(listId ? 'editList' : 'newList')} onClose={closeSheet}>
      <ListForm listId={listId} onDone={closeSheet} />
    </Sheet>
  );
}
