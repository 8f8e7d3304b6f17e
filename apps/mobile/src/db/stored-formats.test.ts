import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { readBackup } from '@workout-plan/core/backup/read'
import { BACKUP_FORMAT } from '@workout-plan/core/backup/schema'

import { downloadBackup } from '@/api/backup'
import { restoreFrom } from '@/stores/backup-store'
import { signedInStore } from '@/stores/signed-in-store'
import { files } from '@/testing/sqlite-stand-in'

import { exerciseBests, trainingDays } from './analysis'
import { db, switchDatabase } from './database'
import { readLibrary } from './library'
import { allRecords } from './records'
import { cataloguePlans } from './schema'
import { readUserData } from './user-data'

jest.mock('@/api/backup')
jest.mock('@/api/profile')

// Both files hold the same account as release 1 stored it. Later releases must open them unchanged.
const fixture = name => readFileSync(join(__dirname, '../testing/fixtures', name))
const BACKUP = fixture('backup-1.json').toString()

async function layout() {
  const query = 'SELECT m.name, c.name FROM sqlite_master m LEFT JOIN pragma_table_info(m.name) c ORDER BY 1, 2'
  return (await db.values(query)).join('\n')
}

async function expectTheAccount() {
  const data = await readUserData(db)
  const { format: _, createdAt, ...stored } = JSON.parse(BACKUP)
  expect(data).toMatchObject(stored)
  expect(readBackup(JSON.stringify({ format: BACKUP_FORMAT, createdAt, ...data })).message).toBeUndefined()
  expect(await trainingDays(db)).toMatchObject([
    { date: '2027-01-01', workouts: 1, volumeKg: 1500 },
    { date: '2027-01-05', workouts: 1, volumeKg: expect.closeTo(306.17) },
  ])
  expect((await exerciseBests(db)).map(best => best.exerciseId)).toEqual(['sled', 'squat'])
  expect((await readLibrary(db)).get('sled').name).toBe('Sled push')
}

it('opens a device database of release 1', async () => {
  files.set('account-upgraded.db', gunzipSync(fixture('device-1.db.gz')))
  switchDatabase('upgraded')
  await expectTheAccount()
  expect(await allRecords(db, cataloguePlans)).toHaveLength(3)

  const upgradedLayout = await layout()
  switchDatabase('new')
  expect(upgradedLayout).toEqual(await layout())
})

it('restores a backup of format 1', async () => {
  switchDatabase('reinstalled')
  signedInStore.save('reinstalled')
  downloadBackup.mockResolvedValue(BACKUP)
  await restoreFrom({ revision: 1 })
  await expectTheAccount()
})
