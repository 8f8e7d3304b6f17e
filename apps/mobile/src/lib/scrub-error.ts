const STACK_FRAME = /^\s+at /
const ERROR_CODE = /^[A-Z][A-Z_]{2,40}$/

/**
 * A copy of an error that is safe to send: its kind, its code and where it happened.
 * The message is left out, since a failed query or parse quotes the user's data in it.
 */
export function scrubError(thrown: unknown): Error {
  if (!(thrown instanceof Error))
    return new Error(`A ${typeof thrown} was thrown`)
  const code = 'code' in thrown && ERROR_CODE.test(String(thrown.code)) ? ` ${thrown.code}` : ''
  const frames = (thrown.stack ?? '').replace(thrown.message, '').split('\n').filter(line => STACK_FRAME.test(line))
  const scrubbed = new Error(thrown.name + code)
  scrubbed.stack = [`Error: ${scrubbed.message}`, ...frames].join('\n')
  return scrubbed
}
