import { Refusal } from '../refusal'

import type { Settings } from '../settings'
import type { RateLimitOptions } from '@fastify/rate-limit'

export function tooManyRequests(waitMs: number): Refusal {
  const minutes = Math.max(1, Math.ceil(waitMs / 60_000))
  return new Refusal(429, 'rate_limited', `Too many attempts. Try again in ${minutes} minute${minutes > 1 ? 's' : ''}.`)
}

export function scaledLimit(limit: number, { rateLimitFactor }: Settings): number {
  return Math.ceil(limit * rateLimitFactor)
}

/** Counted in each process's memory: these limits shed load. Password attempts are counted in the database. */
export function perAddress(perMinute: number, settings: Settings): RateLimitOptions {
  return {
    max: scaledLimit(perMinute, settings),
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  }
}

/** By account, so that one member cannot use up the allowance of a gym's shared address. */
export function perAccount(perMinute: number, settings: Settings): RateLimitOptions {
  return { ...perAddress(perMinute, settings), keyGenerator: request => request.accountId }
}
