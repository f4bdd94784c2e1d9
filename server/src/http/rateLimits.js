import {RateLimiterMemory, RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../errors.js';

/** `points` per `duration` seconds. */
const RATE_LIMITS = {
  inviteAttempt: {points: 20, duration: 15 * 60},
};

/** Returns `consumeRateLimit(name, key)`, which throws 429 once `key` exceeds the named limit. */
export const createRateLimiter = () => {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, options]) => [
      name,
      new RateLimiterMemory(options),
    ]),
  );

  return async (name, key) => {
    try {
      await limiters[name].consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const {points, duration} = RATE_LIMITS[name];
      throw new ApiError(
        429,
        'rate_limited',
        `${name} is limited to ${points} per ${duration} s`,
        {
          retryAfterSec: Math.ceil(rejection.msBeforeNext / 1000),
        },
      );
    }
  };
};
