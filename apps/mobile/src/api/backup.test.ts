import { File } from 'expo-file-system'

import { discardBackupFile, writeBackupFile } from '@/lib/backup-file'
import { saveTokens } from '@/lib/tokens'

class RecordingRequest {
  static last
  headers = {}
  onloadend = null
  status = 200
  responseText = '{"revision":4}'

  open(method, url) {
    Object.assign(this, { method, url })
  }

  setRequestHeader(name, value) {
    this.headers[name] = value
  }

  send(body) {
    RecordingRequest.last = Object.assign(this, { body })
    this.onloadend()
  }
}

it('hands the backup file to the phone’s networking by its address, and removes it afterwards', async () => {
  globalThis.XMLHttpRequest = RecordingRequest
  const { uploadBackup } = jest.requireActual('./backup')
  await saveTokens({ access_token: 'access', refresh_token: 'refresh' })
  writeBackupFile('{"left":"by a kill during an earlier upload"}')
  const file = writeBackupFile('{"name":"💪"}')

  expect(await uploadBackup(file, 3)).toEqual({ revision: 4 })

  const { method, url, headers, body } = RecordingRequest.last
  expect([method, url]).toEqual(['PUT', 'http://127.0.0.1:4000/backup?revision=3'])
  expect(headers).toMatchObject({ 'Authorization': 'Bearer access', 'Content-Type': 'application/json' })
  expect([await new File(body.uri).text(), file.sizeBytes]).toEqual(['{"name":"💪"}', 15])
  discardBackupFile()
  discardBackupFile()
  expect(new File(body.uri).exists).toBe(false)
})
