/**
 * Where an edit or a mark stands in its log. One that was sent again after a restore has a new place, and also names
 * its first. That one decides, so a device that was away cannot undo what was done meanwhile.
 */
export interface ChangePlace {
  seq: number;
  firstSeq?: number;
}

/** `firstSeq` is its sender's word, so it can only make a change older. */
export const firstSeqOf = ({ seq, firstSeq = seq }: ChangePlace) => Math.min(seq, firstSeq);

export const isLater = (change: ChangePlace, than: ChangePlace) =>
  (firstSeqOf(change) - firstSeqOf(than) || change.seq - than.seq) > 0;
