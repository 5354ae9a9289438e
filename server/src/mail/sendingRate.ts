/** Finds the rate that the mail server allows, from its refusals. All times are in milliseconds. */
interface SendingRate {
  /** False until the server refuses for a limit, and again a minute after it last did. */
  isLimited(at: number): boolean;
  /** When the next e-mail may go. */
  nextAt(at: number): number;
  tried(at: number): void;
  accepted(): void;
  refused(triedAt: number, at: number): void;
}

const LOWEST_PER_SECOND = 0.1;
const CUT_TO = 0.8;
// About one e-mail in twenty is then refused at five a second, and fewer at higher limits.
const RISE_PER_EMAIL = 0.05;
const LIMIT_MEMORY_MS = 60_000;

export function createSendingRate(): SendingRate {
  let perSecond = Infinity;
  let cutAt = -Infinity;
  /** The second that ended with the latest try. */
  let recentTries: number[] = [];
  const isLimited = (at: number): boolean => at - cutAt < LIMIT_MEMORY_MS;

  return {
    isLimited,
    nextAt: (at) => (isLimited(at) ? (recentTries.at(-1) ?? 0) + 1000 / perSecond : at),
    tried(at) {
      recentTries = [...recentTries.filter((earlier) => at - earlier < 1000), at];
    },
    accepted() {
      perSecond += RISE_PER_EMAIL;
    },
    refused(triedAt, at) {
      // E-mails that were under way together count as one refusal.
      if (triedAt < cutAt) return;
      const current = Math.min(isLimited(at) ? perSecond : Infinity, recentTries.length);
      perSecond = Math.max(current * CUT_TO, LOWEST_PER_SECOND);
      cutAt = at;
    },
  };
}
