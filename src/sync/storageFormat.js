// Keys are `queue/<uid>/<sequenceNumber>` and `cache/<uid>/<name>`.
// Values are JSON: `{formatVersion, data}`. Raising the version requires a migration in parseValue.
const FORMAT_VERSION = 1;

export const getQueuePrefix = (userId) => `queue/${userId}/`;
export const getCachePrefix = (userId) => `cache/${userId}/`;

export function serializeValue(data) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns null for a value that is corrupt or has an unknown format version. */
function parseValue(text) {
  try {
    const { formatVersion, data = null } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? data : null;
  } catch {
    return null;
  }
}

async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns `{name, data}` for each key under `prefix`; `data` is null if it cannot be parsed. */
export async function readValues(storage, prefix) {
  const items = await storage.multiGet(await listKeys(storage, prefix));
  return items.map(([key, text]) => ({ name: key.slice(prefix.length), data: parseValue(text) }));
}

export async function removeValues(storage, prefix, keptNames = []) {
  const isRemoved = (key) => !keptNames.includes(key.slice(prefix.length));
  await storage.multiRemove((await listKeys(storage, prefix)).filter(isRemoved));
}
