import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

// expo-video's own cache can be neither filled ahead nor asked what it holds.
const folder = new Directory(Paths.cache, 'clips')

async function fileFor(url: string): Promise<File> {
  return new File(folder, `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, url)}.mp4`)
}

export async function hasClip(url: string): Promise<boolean> {
  return (await fileFor(url)).exists
}

/** An address that plays without a connection, for a clip that is stored. */
export async function storedClipAddress(url: string): Promise<string> {
  return (await fileFor(url)).uri
}

export async function downloadClip(url: string, signal: AbortSignal): Promise<void> {
  folder.create({ idempotent: true })
  const file = await fileFor(url)
  // Android leaves a partial file when a download fails, so only a whole one gets the clip's name.
  const whole = await File.downloadFileAsync(url, new File(`${file.uri}.part`), { idempotent: true, signal })
  whole.rename(file.name)
}
