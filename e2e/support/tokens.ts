import type { Page } from '@playwright/test'

/** Makes the backend refuse the stored tokens, as it does once they have expired. */
export function spoilTokens(page: Page, ...names: ('access_token' | 'refresh_token')[]) {
  return page.evaluate((spoilt) => {
    const tokens = JSON.parse(localStorage.getItem('tokens')!)
    for (const name of spoilt)
      tokens[name] = 'expired'
    localStorage.setItem('tokens', JSON.stringify(tokens))
  }, names)
}
