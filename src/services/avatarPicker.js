import { MAX_AVATAR_URL_LENGTH } from '@focus-buddy-do/functions/domain/profiles';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const AVATAR_SIZE_PX = 256;
const JPEG_QUALITIES = [0.8, 0.5, 0.2];

async function encodeAvatar({ uri, width, height }) {
  const side = Math.min(width, height);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX })
    .renderAsync();
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    const avatarUrl = `data:image/jpeg;base64,${base64}`;
    if (avatarUrl.length <= MAX_AVATAR_URL_LENGTH) return avatarUrl;
  }
  throw new Error(`avatarUrl exceeds ${MAX_AVATAR_URL_LENGTH} characters at the lowest quality`);
}

/** Resolves to `{status: 'picked', avatarUrl}`, `{status: 'denied'}` or `{status: 'cancelled'}`. */
export async function pickAvatar() {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (canceled) return { status: 'cancelled' };
  return { status: 'picked', avatarUrl: await encodeAvatar(assets[0]) };
}
