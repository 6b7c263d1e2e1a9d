import { getDocumentAsync } from 'expo-document-picker';

/** expo-file-system has no browser implementation. A download replaces the share sheet. */
export const browserFiles = {
  async pickTextFile(assertSize) {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const { file } = assets[0];
    assertSize(file.size);
    return { fileName: file.name, text: await file.text() };
  },

  async shareJsonFile({ fileName, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
