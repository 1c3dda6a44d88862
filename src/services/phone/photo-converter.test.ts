import { ImageManipulator } from 'expo-image-manipulator';
import { createPhotoConverter } from './photo-converter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const convertPhoto = createPhotoConverter(async () => 900_000);

function mockPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/saved.${format}` });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

it('saves a HEIC photo as JPEG', async () => {
  mockPhoto(800, 600);

  const file = await convertPhoto('file:///photo.heic');

  expect(file).toEqual({ uri: 'file:///cache/saved.jpeg', mime: 'image/jpeg', sizeBytes: 900_000 });
});

it.each([
  [8000, 6000, { width: 2400 }],
  [3000, 4000, { height: 2400 }],
])('shrinks the longer side of a %i by %i photo', async (width, height, expectedSize) => {
  const context = mockPhoto(width, height);

  await convertPhoto('file:///photo.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const context = mockPhoto(800, 600);

  await convertPhoto('file:///photo.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});
