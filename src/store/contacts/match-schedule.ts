const MAX_HASHES_PER_REQUEST = 1_000;
export const RECHECK_INTERVAL_MS = 60 * 60 * 1000;

// The server's token bucket, in server/kithline/contacts/quota.py.
const QUOTA_CAPACITY = 20_000;
const QUOTA_REFILL_PER_MS = 1_500 / (24 * 60 * 60 * 1000);

/** Rechecks leave this much of the quota for new numbers and for the account's next phone. */
const RECHECK_RESERVE = 10_000;

/** The token count that the server last reported, and when. */
export type MatchQuota = { remainingCount: number; updatedAt: number };

type ScheduleInput = {
  numbers: string[];
  checkedAtByNumber: Record<string, number>;
  quota: MatchQuota | null;
  nowMs: number;
  /** A number is rechecked only if its last check is not later than this time. */
  recheckBeforeMs: number;
};

const estimateTokenCount = (quota: MatchQuota | null, nowMs: number): number => {
  if (!quota) return QUOTA_CAPACITY;
  const refillCount = Math.max(0, nowMs - quota.updatedAt) * QUOTA_REFILL_PER_MS;
  return Math.min(QUOTA_CAPACITY, Math.floor(quota.remainingCount + refillCount));
};

/** Returns the numbers for the next request: new numbers first, then the oldest checks. */
export const planMatchRequest = (input: ScheduleInput): string[] => {
  const { numbers, checkedAtByNumber, quota, nowMs, recheckBeforeMs } = input;
  const tokenCount = estimateTokenCount(quota, nowMs);

  const newNumbers = numbers.filter((number) => checkedAtByNumber[number] === undefined);
  if (newNumbers.length > 0) {
    return newNumbers.slice(0, Math.min(tokenCount, MAX_HASHES_PER_REQUEST));
  }

  const recheckCount = Math.min(tokenCount - RECHECK_RESERVE, MAX_HASHES_PER_REQUEST);
  const getCheckedAt = (number: string) => {
    const checkedAt = checkedAtByNumber[number] ?? 0;
    // A time in the future means that the phone's clock was set back.
    return checkedAt > nowMs ? 0 : checkedAt;
  };
  return numbers
    .filter((number) => getCheckedAt(number) <= recheckBeforeMs)
    .sort((a, b) => getCheckedAt(a) - getCheckedAt(b))
    .slice(0, Math.max(0, recheckCount));
};
