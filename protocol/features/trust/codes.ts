import { hashedId } from '../../core/ids';

/** Groups of digits, each from 20 bits of the hash. */
function digitsOf(groups: number, length: number, purpose: string, parts: string[]): string {
  const hex = hashedId(purpose, ...parts);
  const groupAt = (index: number) =>
    String(parseInt(hex.slice(index * 5, index * 5 + 5), 16) % 10 ** length).padStart(length, '0');
  return Array.from({ length: groups }, (_, index) => groupAt(index)).join(' ');
}

/** All that the two devices of an approval must agree on. */
export interface ApprovalTerms {
  deviceId: string;
  approverId: string;
  identity: string;
  heads: string[];
}

const partsOf = ({ deviceId, approverId, identity, heads }: ApprovalTerms) => [
  deviceId,
  approverId,
  identity,
  ...heads,
];

/** The approver sends this before it has seen the other's nonce, so neither side can steer the code. */
export const approvalCommitmentOf = (terms: ApprovalTerms, approverNonce: string) =>
  hashedId('approval commitment', approverNonce, ...partsOf(terms));

/** Someone in between gets one guess at these nine digits. */
export const approvalCodeOf = (terms: ApprovalTerms, approverNonce: string, deviceNonce: string) =>
  digitsOf(3, 3, 'approval code', [approverNonce, deviceNonce, ...partsOf(terms)]);

/**
 * The same for two people only if they agree on both identities. Each side has a half of its own,
 * since one hash of both would let a server search for any two fakes that collide.
 */
export const safetyNumberOf = (sides: { userId: string; identity: string }[]) =>
  sides
    .map(({ userId, identity }) => digitsOf(6, 5, 'safety number', [userId, identity]))
    .sort()
    .join(' ');
