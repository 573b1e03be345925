import type { MailLanguage } from '@eme/protocol/features/account/credentials';
import {
  awayMailChangedEvent,
  getAwayMailEndpoint,
  setAwayMutesEndpoint,
  startAwayMailEndpoint,
  stopAwayMailEndpoint,
} from '@eme/protocol/features/notifications/away-mail';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import { muteKeyOf } from '../chat';

export type AwayMailNeeds = 'api' | 'store' | 'sync' | 'settings' | 'lifetime';

/** The choice to get a mail when away. The server holds it, since the link in a mail can turn it off. */
export class AwayMail {
  readonly isOn: StoredValue<boolean>;
  /** The muted chats that the server was last told of. */
  private told?: string;

  constructor(private readonly core: Pick<Core, AwayMailNeeds>) {
    const { api, store, sync, settings, lifetime } = core;
    this.isOn = store.value('away-mail', false);
    sync.addFeature('away-mail', async () => this.learn(await api.call(getAwayMailEndpoint, {})));
    sync.onEvent(awayMailChangedEvent, (choice) => lifetime.background(this.learn(choice)));
    settings.values.subscribe(() => lifetime.background(this.tellMutes()));
  }

  turnOn(language: MailLanguage) {
    const mutes = this.mutes();
    return attempt(async () => this.learn(await this.core.api.call(startAwayMailEndpoint, { language, mutes })));
  }

  turnOff() {
    return attempt(async () => this.learn(await this.core.api.call(stopAwayMailEndpoint, {})));
  }

  private mutes() {
    const { settings } = this.core;
    return settings.idsOf(muteKeyOf).map((chatId) => {
      const mute = settings.get(muteKeyOf(chatId));
      return { chatId, until: typeof mute === 'number' ? Math.round(mute) : undefined };
    });
  }

  private async learn({ isOn }: { isOn: boolean }) {
    if (isOn !== this.isOn.get()) await this.core.store.transact((tx) => this.isOn.set(tx, isOn));
    this.told = undefined;
    await this.tellMutes();
  }

  /** A device that is not approved has no settings, so it leaves the server's list alone. */
  private readonly tellMutes = coalesce(async () => {
    const { api, settings, sync } = this.core;
    if (!this.isOn.get() || settings.access !== 'approved' || sync.phase.getState() === 'idle') return;
    const mutes = this.mutes();
    if (JSON.stringify(mutes) === this.told) return;
    await api.call(setAwayMutesEndpoint, { mutes });
    this.told = JSON.stringify(mutes);
  });
}
