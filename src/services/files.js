import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Resolves to `{fileName, text}`, or to null if the user cancels. `assertSize` receives the size in
 * bytes before the file is read, and throws to refuse it.
 */
async function pickTextFile(assertSize) {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const cachedCopy = new File(assets[0].uri);
  try {
    assertSize(cachedCopy.size);
    return { fileName: assets[0].name, text: await cachedCopy.text() };
  } finally {
    cachedCopy.delete();
  }
}

// The file stays in the cache directory: the receiving app can read it after the sheet has closed.
async function shareJsonFile({ fileName, text }) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export const fileService = { pickTextFile, shareJsonFile };
