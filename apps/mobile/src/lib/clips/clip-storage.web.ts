const CACHE_NAME = 'clips'

// One address a clip, kept for the page's life, since a player may still be reading it.
const addresses = new Map<string, string>()

export async function hasClip(url: string): Promise<boolean> {
  return await caches.match(url, { cacheName: CACHE_NAME }) !== undefined
}

export async function storedClipAddress(url: string): Promise<string> {
  const stored = addresses.has(url) ? undefined : await caches.match(url, { cacheName: CACHE_NAME })
  if (stored)
    addresses.set(url, URL.createObjectURL(await stored.blob()))
  return addresses.get(url) ?? url
}

export async function downloadClip(url: string, signal: AbortSignal): Promise<void> {
  await (await caches.open(CACHE_NAME)).add(new Request(url, { signal }))
}
