import { consentStatement, MAX_DEVICES, type ListEntry } from '@eme/protocol/core/device-list/entry';
import { deviceIdOf } from '@eme/protocol/core/devices';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { answerApprovalEndpoint, offerApprovalEndpoint, type Approval } from '@eme/protocol/features/trust/approvals';
import { approvalCodeOf, approvalCommitmentOf, type ApprovalTerms } from '@eme/protocol/features/trust/codes';
import { createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { OwnDevices } from './own-devices';

/** Each answer shows a server one more code to choose from, so a waiting device gives only a few unasked. */
const MAX_ANSWERS = 8;

/** This device's record of one approval. A nonce is stored before it is sent, and never changes afterwards. */
interface Exchange {
  terms: ApprovalTerms;
  commitment: string;
  approverNonce?: string;
  deviceNonce?: string;
  /** The user has said on this device that the codes match. */
  isConfirmed?: boolean;
}

type Needs =
  'userId' | 'deviceId' | 'platform' | 'api' | 'store' | 'keys' | 'settings' | 'dayKeys' | 'deviceLists' | 'ownList';

/**
 * Approves a new device by a code that both screens show. The approver commits to a nonce, the new device answers
 * with its own, and the approver reveals. Every step is stored, so either side can be closed at any point.
 */
export class Approvals {
  /** By the other device's id. */
  readonly exchanges: Table<Exchange>;
  private readonly answers: StoredValue<number>;
  private readonly inTurn = createQueue();

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly devices: OwnDevices,
  ) {
    this.exchanges = core.store.table('approvals');
    this.answers = core.store.value('approval-answers', 0);
    devices.onFetched(() => this.inTurn(() => this.advance()));
  }

  /** Undefined until both sides have done their part. */
  codeWith(otherId: string) {
    const { terms, approverNonce, deviceNonce } = this.exchanges.get(otherId) ?? {};
    return terms && approverNonce && deviceNonce ? approvalCodeOf(terms, approverNonce, deviceNonce) : undefined;
  }

  /** On a listed device. It waits for the user, since each start shows a server one more code. */
  begin(deviceId: string) {
    return this.act(async () => {
      const { deviceLists, store, platform, userId } = this.core;
      const { own } = deviceLists;
      if (!own || !deviceLists.isListed) throw new Refusal('device_unapproved');
      if (deviceLists.deviceIdsOf(userId).length >= MAX_DEVICES) throw new Refusal('too_many_devices');
      if (this.exchanges.get(deviceId)) return;
      const terms = { deviceId, approverId: this.core.deviceId, identity: own.identity, heads: own.heads };
      const approverNonce = randomId(platform.random);
      const exchange = { terms, approverNonce, commitment: approvalCommitmentOf(terms, approverNonce) };
      await store.transact((tx) => this.exchanges.put(tx, deviceId, exchange));
    });
  }

  /** On either device: the user sees this code on the other one too. */
  confirm(otherId: string, code: string) {
    return this.act(() =>
      this.core.store.transact((tx) => {
        if (this.codeWith(otherId) !== code) throw new Refusal('not_found');
        this.exchanges.patch(tx, otherId, { isConfirmed: true });
      }),
    );
  }

  get hasStoppedAnswering() {
    return this.answers.get() >= MAX_ANSWERS;
  }

  answerAgain() {
    return this.act(() => this.core.store.transact((tx) => this.answers.set(tx, 0)));
  }

  private act(step: () => Promise<void>) {
    return attempt(async () => {
      await this.inTurn(step);
      await this.devices.fetch();
    });
  }

  private async advance() {
    const { deviceLists, deviceId, store, userId } = this.core;
    const { approvals, items } = this.devices.overview.get();
    const isOpen = ({ terms }: Exchange) =>
      terms.identity === deviceLists.identityOf(userId) &&
      !deviceLists.own?.devices[terms.deviceId] &&
      items.some(({ id }) => id === terms.deviceId);
    const finished = [...this.exchanges.entries()].filter(([, exchange]) => !isOpen(exchange));
    if (finished.length > 0) await store.transact((tx) => finished.forEach(([id]) => this.exchanges.remove(tx, id)));
    try {
      if (deviceLists.isListed) {
        for (const exchange of this.exchanges.all())
          await this.offer(
            exchange,
            approvals.find((each) => each.deviceId === exchange.terms.deviceId && each.approverId === deviceId),
          );
      } else for (const approval of approvals) if (approval.deviceId === deviceId) await this.answer(approval);
    } catch (error) {
      // The other side, or the list, has moved on. That brings another look.
      if (!isRefusal(error, 'not_found', 'revision_conflict', 'bad_signature')) throw error;
    }
  }

  private async offer(exchange: Exchange, onServer?: Approval) {
    const { api, store, ownList, deviceLists, dayKeys, userId } = this.core;
    const { terms, commitment, approverNonce, isConfirmed } = exchange;
    const { deviceId, heads } = terms;
    const deviceNonce =
      exchange.deviceNonce ?? (onServer?.answer?.commitment === commitment ? onServer.answer.nonce : undefined);
    if (deviceNonce !== exchange.deviceNonce)
      await store.transact((tx) => this.exchanges.patch(tx, deviceId, { deviceNonce }));
    // A device's id is the hash of its identity key, so the code has covered this key.
    const identityKey = dayKeys.table.get(userId)?.[deviceId]?.key?.identityKey;
    const entry = isConfirmed && identityKey ? ownList.sign(deviceLists.own, { type: 'add', identityKey }) : undefined;
    const nonce = deviceNonce && approverNonce;
    const { offer } = onServer ?? {};
    if (offer?.commitment === commitment && offer.nonce === nonce && offer.entry?.signature === entry?.signature)
      return;
    await api.call(offerApprovalEndpoint, { deviceId, commitment, heads, nonce, entry });
  }

  private async answer({ approverId, offer, answer }: Approval) {
    const { api, store, platform, deviceLists, deviceId } = this.core;
    const { own } = deviceLists;
    const { commitment, heads } = offer;
    if (!own?.devices[approverId] || !heads.every((head) => own.entries[head])) return;
    await store.transact((tx) => {
      const known = this.exchanges.get(approverId, tx);
      if (known?.commitment === commitment) {
        const isRevealed = offer.nonce && approvalCommitmentOf(known.terms, offer.nonce) === commitment;
        if (isRevealed && !known.approverNonce) this.exchanges.patch(tx, approverId, { approverNonce: offer.nonce });
      } else if (this.answers.get(tx) < MAX_ANSWERS) {
        const terms = { deviceId, approverId, identity: own.identity, heads };
        this.exchanges.put(tx, approverId, { terms, commitment, deviceNonce: randomId(platform.random) });
        this.answers.set(tx, this.answers.get(tx) + 1);
      }
    });
    const exchange = this.exchanges.get(approverId);
    if (exchange?.commitment !== commitment || !exchange.deviceNonce) return;
    if (answer?.nonce !== exchange.deviceNonce)
      await api.call(answerApprovalEndpoint, { approverId, commitment, nonce: exchange.deviceNonce });
    if (exchange.isConfirmed && offer.entry) await this.countersign(exchange.terms, offer.entry);
  }

  private async countersign({ identity, approverId }: ApprovalTerms, entry: ListEntry) {
    const { ownList, keys, settings, userId } = this.core;
    const { change, signer } = entry;
    if (change.type !== 'add' || change.identityKey !== keys.identityKey || deviceIdOf(signer) !== approverId) return;
    await ownList.submit({ ...entry, consent: keys.sign(consentStatement(userId, identity)) });
    await settings.catchUp();
  }
}
