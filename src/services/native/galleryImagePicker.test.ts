import { launchImageLibrary } from 'react-native-image-picker';
import { galleryImagePicker } from './galleryImagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

it('returns the chosen photo as a file reference', async () => {
  const uri = 'file:///cache/photo.png';
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri, fileName: 'photo.png', type: 'image/png', fileSize: 4096 }] });
  expect(await galleryImagePicker.pickImage()).toEqual({
    name: 'photo.png',
    mimeType: 'image/png',
    size: 4096,
    uri,
    body: { uri },
  });
});

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await galleryImagePicker.pickImage()).toBeNull();
});

it('rejects when the gallery reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });
  await expect(galleryImagePicker.pickImage()).rejects.toThrow('errorCode=permission');
});

it.each([
  ['a HEIC photo that Android encoded', 'IMG_0042.HEIC', 'image/heic'],
  ['a photo that iOS encoded', 'IMG_0042.jpg', 'image/jpg'],
])('describes %s as a JPEG', async (_description, fileName, type) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///cache/photo', fileName, type }] });
  expect(await galleryImagePicker.pickImage()).toMatchObject({ name: 'IMG_0042.jpg', mimeType: 'image/jpeg' });
});

it('has a large photo scaled down and compressed', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  await galleryImagePicker.pickImage();
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 3000, maxHeight: 3000, quality: 0.9 }),
  );
});
