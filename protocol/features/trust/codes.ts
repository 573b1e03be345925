import { hashedId } from '../../core/ids';

/** Groups of five digits, each from 20 bits of the hash. */
function digitsOf(groups: number, purpose: string, parts: string[]): string {
  const hex = hashedId(purpose, ...parts);
  const groupAt = (index: number) =>
    String(parseInt(hex.slice(index * 5, index * 5 + 5), 16) % 100_000).padStart(5, '0');
  return Array.from({ length: groups }, (_, index) => groupAt(index)).join(' ');
}

// Each side has a half of its own. One hash of both would let a server search for any two fakes that collide.
const joinHalves = (halves: string[]) => halves.sort().join(' ');

/** The same on two of one's own devices only if each knows the other's real identity key. */
export const approvalCodeOf = (deviceIds: [string, string]) =>
  joinHalves(deviceIds.map((id) => digitsOf(3, 'approval code', [id])));

/** The same for two people only if they agree on all of each other's devices. */
export const safetyNumberOf = (sides: { userId: string; deviceIds: string[] }[]) =>
  joinHalves(sides.map(({ userId, deviceIds }) => digitsOf(6, 'safety number', [userId, ...[...deviceIds].sort()])));
