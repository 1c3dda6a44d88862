import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { calculateHmac } from './hmac.ts';
import { rateLimits } from './tables.ts';

const HOUR_SECONDS = 60 * 60;

/** Limits on one e-mail address or user. */
const SUBJECT_RULES = {
  passwordAttempts: { points: 10, duration: HOUR_SECONDS / 4 },
  hourlyCodeRequests: { points: 5, duration: HOUR_SECONDS },
  dailyCodeRequests: { points: 15, duration: 24 * HOUR_SECONDS },
  inviteAttempts: { points: 10, duration: HOUR_SECONDS },
};

/** Hourly limits on one IP address, as multiples of `signUpsPerIpPerHour`. A carrier puts thousands of phones behind one. */
const IP_RULE_FACTORS = { ipSignUps: 1, ipCodeRequests: 5, ipSignInAttempts: 20 };

type RuleName = keyof typeof SUBJECT_RULES | keyof typeof IP_RULE_FACTORS;

interface RateLimiter {
  /** Counts a request by `subject`, and rejects with `rate_limited` past the rule's limit. */
  consume(ruleName: RuleName, subject: string | undefined): Promise<void>;
  /** Takes back one counted request. */
  refund(ruleName: RuleName, subject: string): Promise<void>;
  reset(ruleName: RuleName, subject: string): Promise<void>;
}

function isIpRule(ruleName: RuleName): ruleName is keyof typeof IP_RULE_FACTORS {
  return ruleName in IP_RULE_FACTORS;
}

/** The counters are in PostgreSQL, so all server processes share them. */
export function createRateLimiter({ database, settings }: Dependencies): RateLimiter {
  const calculateKey = (subject = ''): string => calculateHmac(settings.hmacSecret, subject);
  const createCounter = (ruleName: RuleName): RateLimiterPostgres =>
    new RateLimiterPostgres({
      ...(isIpRule(ruleName)
        ? { points: IP_RULE_FACTORS[ruleName] * settings.signUpsPerIpPerHour, duration: HOUR_SECONDS }
        : SUBJECT_RULES[ruleName]),
      keyPrefix: ruleName,
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });

  return {
    async consume(ruleName, subject) {
      try {
        await createCounter(ruleName).consume(calculateKey(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError('rate_limited', `${ruleName} exceeded; retry in ${retryAfterSeconds} s`);
      }
    },
    async refund(ruleName, subject) {
      await createCounter(ruleName).reward(calculateKey(subject));
    },
    async reset(ruleName, subject) {
      await createCounter(ruleName).delete(calculateKey(subject));
    },
  };
}
