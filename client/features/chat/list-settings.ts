import { z } from 'zod';
import { defineSettingFamily } from '../../core/setting-keys';

// How each chat stands in the list. These are private settings, so all of a person's devices agree and the server sees none of it.

/** When it was pinned. */
export const pinnedChatKeyOf = defineSettingFamily('pinned-chat/', z.number());

/** When it was archived. Anything later brings it back, unless it is muted. */
export const archivedChatKeyOf = defineSettingFamily('archived-chat/', z.number());

export const markedUnreadKeyOf = defineSettingFamily('marked-unread/', z.boolean());

/** True for good, or else the time when the mute ends. */
export const muteKeyOf = defineSettingFamily('muted/', z.union([z.boolean(), z.number()]), { narrower: 'set' });

/** When it was deleted, and the last place in its log that the deleting device held. What that device had not seen stays. */
export const deletedChatKeyOf = defineSettingFamily('deleted-chat/', z.object({ at: z.number(), seq: z.number() }), {
  narrower: 'set',
});
