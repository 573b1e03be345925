import type { Result } from '@eme/client/core/result';
import type { Proof } from '@eme/client/features/account/signed-out';
import { ownDeviceSchema, type OwnDevice } from '@eme/protocol/core/devices';
import { useState } from 'react';
import { showProblem } from '@/components/toasts';
import { client } from '@/core/client';
import { goTo } from '@/core/navigation/navigator';
import { useSignInPurpose } from '../opening-link';
import { DeviceLimitSheet } from '../components/DeviceLimitSheet';

const HANDLED: Result = { ok: true, value: undefined };

async function visitFor(consentId: string, serverUrl: string, proof: Proof): Promise<Result> {
  const visit = await client.signedOut.visit(serverUrl, proof);
  if (!visit.ok) return visit;
  useSignInPurpose.setState({ visitor: visit.value });
  goTo('SignIn');
  goTo('Consent', { consentId });
  return HANDLED;
}

/** Signs in with either kind of proof. Draw `sheet`: it asks which device goes when the account has too many. */
export function useEntry(onGiveUp?: () => void) {
  const [atLimit, setAtLimit] = useState<{ devices: OwnDevice[]; serverUrl: string; proof: Proof }>();

  async function enter(serverUrl: string, proof: Proof, replaceDeviceId?: string): Promise<Result> {
    const { consentId } = useSignInPurpose.getState();
    if (consentId) return visitFor(consentId, serverUrl, proof);
    const result = await client.signIn(serverUrl, proof, replaceDeviceId);
    if (result.ok || result.problem.code !== 'too_many_devices') return result;
    setAtLimit({ devices: ownDeviceSchema.array().parse(result.problem.context), serverUrl, proof });
    return HANDLED;
  }

  async function replace(deviceId: string) {
    if (!atLimit) return;
    const result = await enter(atLimit.serverUrl, atLimit.proof, deviceId);
    if (result.ok) return;
    keepDevices();
    showProblem(result.problem, () => replace(deviceId));
  }

  function keepDevices() {
    setAtLimit(undefined);
    onGiveUp?.();
  }

  const sheet = atLimit && <DeviceLimitSheet devices={atLimit.devices} onChoose={replace} onClose={keepDevices} />;
  return { enter, sheet };
}
