export interface Rate {
  points: number;
  seconds: number;
}

/** Starting values. The operator changes one with `RATE_<NAME>=points/seconds`. */
export const RATES = {
  /** For each network address. */
  signup: { points: 30, seconds: 3600 },
  /** Failures, for each account and network address. */
  signin: { points: 10, seconds: 900 },
  /** Failures on any account, for each network address. */
  guess: { points: 100, seconds: 900 },
  /** Failures from all addresses that are past `guess`, for each account. Many people can share such an address. */
  late_guess: { points: 3, seconds: 86_400 },
  /** Attempts to book or cancel as a guest, and views of booking pages and their slots, for each network address. */
  booking: { points: 30, seconds: 60 },
  visit: { points: 300, seconds: 60 },
  /** Uses of one-time links, and steps of social and sister-app logins, for each network address. */
  link: { points: 200, seconds: 900 },
  /** Reset and verification mails, for each email. */
  link_mail: { points: 5, seconds: 3600 },
  /** The rest are for each account. */
  request: { points: 50, seconds: 86_400 },
  send: { points: 200, seconds: 10 },
  /** Uses of other people's invitation links, and refusals of uses of one's own. */
  invitation: { points: 100, seconds: 3600 },
  /** Kilobytes of the envelopes that it has logs keep, with their wraps. */
  sent_kb: { points: 262_144, seconds: 86_400 },
  group_change: { points: 600, seconds: 3600 },
  mail: { points: 200, seconds: 3600 },
  avatar: { points: 30, seconds: 3600 },
  /** Confirmations mailed to the guests of its booking page. Past it, bookings are refused. */
  invite: { points: 200, seconds: 86_400 },
  /** Joining a call. A guest's connecting counts for each network address too. */
  call: { points: 30, seconds: 60 },
  search: { points: 120, seconds: 60 },
  /** Every HTTP request and socket command but `message.send`. */
  api: { points: 3000, seconds: 60 },
} satisfies Record<string, Rate>;

export type RateName = keyof typeof RATES;
