import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileService } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('pickTextFile', () => {
  const cachedCopy = new File(Paths.cache, 'copy.txt');

  beforeEach(() => {
    cachedCopy.write('Café');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'Errands.txt', uri: cachedCopy.uri }],
    });
  });

  it('resolves to the text under the original file name', async () => {
    expect(await fileService.pickTextFile(jest.fn())).toEqual({
      fileName: 'Errands.txt',
      text: 'Café',
    });
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickTextFile(jest.fn())).toBeNull();
  });

  it('does not read a file whose size is refused', async () => {
    const readText = jest.spyOn(File.prototype, 'text');
    function refuseSize(byteCount) {
      throw new Error(`byteCount ${byteCount} is refused`);
    }

    await expect(fileService.pickTextFile(refuseSize)).rejects.toThrow('byteCount 5 is refused');
    expect(readText).not.toHaveBeenCalled();
  });

  it('deletes the cached copy', async () => {
    await fileService.pickTextFile(jest.fn());

    expect(cachedCopy.exists).toBe(false);
  });
});

describe('shareJsonFile', () => {
  it('passes the latest text to the share sheet as a JSON file', async () => {
    await fileService.shareJsonFile({ fileName: 'export.json', text: '{"earlier":true}' });
    await fileService.shareJsonFile({ fileName: 'export.json', text: '{}' });

    const [uri, options] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toBe('{}');
    expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
  });
});
