import { inTransaction } from './database'
import { readDocument, writeDocument } from './documents'

import type { Db } from './database'
import type { TrainingSettings } from '@workout-plan/core/account/schema'

export type SettingsChange = Partial<Omit<TrainingSettings, 'updatedAt'>>

const UNTOUCHED: TrainingSettings = { exerciseNotes: {}, updatedAt: new Date(0).toISOString() }

export async function readTrainingSettings(on: Db): Promise<TrainingSettings> {
  return await readDocument(on, 'trainingSettings') ?? UNTOUCHED
}

/** Notes are merged into the stored ones. */
export function changeTrainingSettings(change: SettingsChange, at: string): Promise<void> {
  return inTransaction(async (tx) => {
    const stored = await readTrainingSettings(tx)
    const exerciseNotes = { ...stored.exerciseNotes, ...change.exerciseNotes }
    await writeDocument(tx, 'trainingSettings', { ...stored, ...change, exerciseNotes, updatedAt: at })
  })
}
