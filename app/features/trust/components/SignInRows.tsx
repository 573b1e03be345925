import type { OwnSignIn } from '@eme/client/features/trust/index';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { IconButton } from '@/components/IconButton';
import { DetailRow } from '@/components/OptionRow';
import { Gutter } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { showProblem } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useSession } from '@/core/session';
import { useDeviceTexts } from '../device-texts';
import { useNotMe, useRemoval } from '../use-removal';
import { useSignInWords } from '../use-sign-in-words';
import { useTrust } from '../use-trust';

function RenameSheet({ signIn, onClose }: { signIn: OwnSignIn; onClose: () => void }) {
  const t = useDeviceTexts();
  const { devices } = useSession().trust;
  const [name, setName] = useState(signIn.name ?? '');
  const [reason, setReason] = useState<string>();
  async function save() {
    const result = await devices.rename(signIn.id, name);
    if (result.ok) return onClose();
    setReason(result.problem.fields?.name);
    if (!result.problem.fields) showProblem(result.problem, save);
  }
  return (
    <Sheet title={t('renameTitle')} onClose={onClose}>
      <Gutter>
        <TextField
          label={t('deviceName')}
          value={name}
          reason={reason}
          onChangeText={setName}
          onSubmitEditing={() => void save()}
        />
        <Button label={useCommonTexts()('save')} onPress={save} />
      </Gutter>
    </Sheet>
  );
}

function SignInRow({ signIn }: { signIn: OwnSignIn }) {
  const t = useDeviceTexts();
  const { nameOf, fullNameOf, when } = useSignInWords();
  const [isRenaming, setRenaming] = useState(false);
  const { id, kind, createdAt, lastSeen } = signIn;
  const isThis = id === useSession().deviceId;
  const [remove, notMe] = [useRemoval(signIn), useNotMe(signIn)];
  const name = fullNameOf(signIn);
  const lines = [
    isThis && t('thisDevice'),
    kind === 'waiting' && t('needsUpdate'),
    createdAt && t('signedIn', { when: when(createdAt) }),
    !isThis && lastSeen && t('lastSeen', { when: when(lastSeen) }),
  ];
  const buttons = (
    <>
      {kind === 'listed' && (
        <IconButton icon={Pencil} label={t('rename', { name })} color="quiet" onPress={() => setRenaming(true)} />
      )}
      {!isThis && (
        <IconButton
          icon={Trash}
          label={t('removeDevice', { name })}
          color="error"
          onPress={kind === 'no-device' ? notMe : remove}
        />
      )}
    </>
  );
  return (
    <>
      <DetailRow
        icon={kind === 'no-device' ? KeyRound : Smartphone}
        label={nameOf(signIn)}
        hint={lines.filter(Boolean).join('\n')}
        trailing={buttons}
      />
      {isRenaming && <RenameSheet signIn={signIn} onClose={() => setRenaming(false)} />}
    </>
  );
}

/** Every sign-in but those that ask to be approved, which have cards of their own. */
export function SignInRows() {
  const t = useDeviceTexts();
  const signIns = useTrust(({ devices }) => {
    const waitingIds = devices.waiting().map(({ id }) => id);
    return devices.all().filter(({ id }) => !waitingIds.includes(id));
  });
  const groups = [
    [t('yourDevices'), signIns.filter(({ kind }) => kind !== 'no-device')],
    [t('otherSignIns'), signIns.filter(({ kind }) => kind === 'no-device')],
  ] as const;
  return groups.map(
    ([title, some]) =>
      some.length > 0 && (
        <CardSection key={title} title={title}>
          {some.map((signIn) => (
            <SignInRow key={signIn.id} signIn={signIn} />
          ))}
        </CardSection>
      ),
  );
}
