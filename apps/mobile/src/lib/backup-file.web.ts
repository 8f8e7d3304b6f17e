import type { BackupFile } from './backup-file'

export function writeBackupFile(json: string): BackupFile {
  const body = new Blob([json])
  return { body, sizeBytes: body.size }
}

export function discardBackupFile(): void {}
