import { defineProject } from 'vitest/config'

export default defineProject({
  test: {
    name: 'server',
    globalSetup: 'src/testing/global-setup.ts',
    // One worker keeps its modules from file to file, so the whole run shares one database.
    isolate: false,
    maxWorkers: 1,
    sequence: { groupOrder: 1 },
    testTimeout: 60_000,
  },
})
