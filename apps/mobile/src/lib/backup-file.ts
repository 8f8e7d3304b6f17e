import { File, Paths } from 'expo-file-system'

export interface BackupFile {
  /** A request body that the platform reads from storage. */
  body: unknown
  sizeBytes: number
}

const FILE_NAME = 'backup.json'

export function writeBackupFile(json: string): BackupFile {
  const file = new File(Paths.cache, FILE_NAME)
  file.create({ overwrite: true })
  file.write(json)
  // React Native's XMLHttpRequest sends the file that a `uri` names.
  return { body: { uri: file.uri }, sizeBytes: file.size }
}

export function discardBackupFile(): void {
  const file = new File(Paths.cache, FILE_NAME)
  if (file.exists)
    file.delete()
}
