import { downloadClip, hasClip, storedClipAddress } from './clip-storage'

const DOWNLOAD_TIMEOUT_MS = 60_000

const downloads = new Map<string, Promise<void>>()

/** Where a clip plays from without a connection; nothing when it is not cached. */
export async function findCachedClip(url: string): Promise<string | undefined> {
  return await hasClip(url) ? storedClipAddress(url) : undefined
}

async function downloadIfMissing(url: string): Promise<void> {
  const abort = new AbortController()
  const timeout = setTimeout(() => abort.abort(), DOWNLOAD_TIMEOUT_MS)
  try {
    if (!await hasClip(url))
      await downloadClip(url, abort.signal)
  }
  catch {
    // The clip still streams, and the next viewing or connection tries again.
  }
  finally {
    clearTimeout(timeout)
    downloads.delete(url)
  }
}

/** Downloads the clips that are missing, one at a time so as not to crowd out other requests. Never rejects. */
export async function cacheClips(urls: Iterable<string>): Promise<void> {
  for (const url of urls) {
    const download = downloads.get(url) ?? downloadIfMissing(url)
    downloads.set(url, download)
    await download
  }
}
