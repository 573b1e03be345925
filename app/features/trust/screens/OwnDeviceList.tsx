import type { Result } from '@eme/client/core/result';
import type { OwnDevice } from '@eme/protocol/core/devices';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { DetailRow, OptionRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { runAction } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useDates } from '@/core/i18n/use-dates';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { ApproveCard, CompareCard } from '../components/approval-cards';
import { useTrustTexts } from '../texts';
import { useTrust } from '../use-trust';

function OtherDeviceRow({ device: { id, name, lastSeen }, showsCode }: { device: OwnDevice; showsCode: boolean }) {
  const t = useTrustTexts();
  const common = useCommonTexts();
  const dates = useDates();
  const { devices } = useSession().trust;
  async function remove() {
    const question = {
      title: t('removeTitle', { name }),
      message: t('removeHint'),
      action: common('remove'),
      danger: true,
    };
    if (await askToConfirm(question)) await runAction(() => devices.remove(id));
  }
  // The other device may still be waiting for its user to compare.
  const lines = [
    t('lastSeen', { when: `${dates.day(lastSeen)} ${dates.time(lastSeen)}` }),
    showsCode && t('showCode', { code: devices.codeWith(id) }),
  ];
  const trailing = <IconButton icon={Trash} label={t('removeDevice', { name })} color="error" onPress={remove} />;
  return <DetailRow icon={Smartphone} label={name} hint={lines.filter(Boolean).join('\n')} trailing={trailing} />;
}

function Cards({ all }: { all: OwnDevice[] }) {
  const t = useTrustTexts();
  const { deviceId } = useSession();
  const isUnapproved = useTrust(({ settings }) => settings.access === 'unapproved');
  const waitingIds = useTrust(({ trust }) => trust.devices.waitingIds().join());
  const others = all.filter(({ id }) => id !== deviceId);
  return (
    <>
      {others.map((device) =>
        isUnapproved ? (
          <CompareCard key={device.id} device={device} />
        ) : (
          waitingIds.includes(device.id) && <ApproveCard key={device.id} device={device} />
        ),
      )}
      {isUnapproved && (
        <CardSection>
          <OptionRow
            icon={RotateCcw}
            label={t('startOver')}
            hint={t('startOverOffer')}
            onPress={() => goTo('StartOver')}
          />
        </CardSection>
      )}
      <CardSection title={t('yourDevices')}>
        <DetailRow
          icon={Smartphone}
          label={all.find(({ id }) => id === deviceId)?.name ?? ''}
          hint={isUnapproved ? `${t('thisDevice')}, ${t('notApproved')}` : t('thisDevice')}
        />
        {others.map((device) => (
          <OtherDeviceRow
            key={device.id}
            device={device}
            showsCode={!isUnapproved && !waitingIds.includes(device.id)}
          />
        ))}
      </CardSection>
    </>
  );
}

export function OwnDeviceList() {
  const t = useTrustTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  const { devices } = useSession().trust;
  const pinnedIds = useTrust(({ trust }) => trust.devices.otherIds().join());
  const [listed, setListed] = useState<Result<OwnDevice[]>>();
  useEffect(() => void devices.list().then(setListed), [devices, pinnedIds]);
  return (
    <Screen header={<ScreenHeader title={t('devices')} />}>
      {listed?.ok === false ? (
        <EmptyState icon={TriangleAlert} title={t('loadFailed')} hint={errorText(listed.problem.code)}>
          <Button label={common('retry')} onPress={() => devices.list().then(setListed)} />
        </EmptyState>
      ) : (
        <ScrollColumn>{listed ? <Cards all={listed.value} /> : <Spinner />}</ScrollColumn>
      )}
    </Screen>
  );
}
