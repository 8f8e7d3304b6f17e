import { createScratchDatabase } from './scratch-database'

import type { TestProject } from 'vitest/node'

export async function setup(project: TestProject) {
  const database = process.env.DATABASE_URL ? await createScratchDatabase(process.env.DATABASE_URL) : undefined
  project.provide('databaseUrl', database?.url)
  return database?.drop
}
