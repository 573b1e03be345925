import type { Slot } from '@eme/protocol/features/meetings/guest-api';
import { dayText, hoursText, zoneName } from './dates';
import { element, hint } from './dom';

export const whenBox = (slot: Slot) =>
  element(
    'div',
    { className: 'when' },
    element('strong', {}, dayText(slot)),
    element('p', {}, hoursText(slot)),
    hint(zoneName),
  );
