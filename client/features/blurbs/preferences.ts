import { z } from 'zod';
import { defineSetting, defineSettingFamily } from '../../core/setting-keys';

// Keys in the private settings, so that each follows the user to their other devices.

export const SEEN_BY_KEY = defineSetting('blurbs/seen-by', z.boolean());
export const STRIP_HIDDEN_KEY = defineSetting('blurbs/hidden', z.boolean(), { narrower: 'set' });
export const blurbsMutedKeyOf = defineSettingFamily('blurb-muted/', z.boolean(), { narrower: 'set' });
export const followedKeyOf = defineSettingFamily('blurb-followed/', z.boolean());
