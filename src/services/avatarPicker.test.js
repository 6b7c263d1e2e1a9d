import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { pickAvatar } from './avatarPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OVERSIZED_IMAGE = { base64: 'A'.repeat(40_000) };
let context;
let saveAsync;

beforeEach(() => {
  jest.clearAllMocks();
  saveAsync = jest.fn().mockResolvedValue({ base64: 'AAAA' });
  context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:photo.jpg', width: 4000, height: 3000 }],
  });
});

it('returns the photo as a data URI', async () => {
  expect(await pickAvatar()).toEqual({
    status: 'picked',
    avatarUrl: 'data:image/jpeg;base64,AAAA',
  });
});

it('scales the central square to 256 pixels', async () => {
  await pickAvatar();

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

it('lowers the quality until the photo fits', async () => {
  saveAsync.mockResolvedValueOnce(OVERSIZED_IMAGE);

  await pickAvatar();

  expect(saveAsync.mock.calls.map(([{ compress }]) => compress)).toEqual([0.8, 0.5]);
});

it('rejects a photo that fits at no quality', async () => {
  saveAsync.mockResolvedValue(OVERSIZED_IMAGE);

  await expect(pickAvatar()).rejects.toThrow('avatarUrl exceeds 40000 characters');
});

it('does not open the library without the permission', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickAvatar()).toEqual({ status: 'denied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it('reports a cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickAvatar()).toEqual({ status: 'cancelled' });
});
