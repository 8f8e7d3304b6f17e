import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', root: 'packages/core', setupFiles: ['src/testing/seed.ts'], testTimeout: 30_000 } },
      { test: { name: 'content', root: 'packages/content', testTimeout: 120_000 } },
      'apps/server',
    ],
  },
})
