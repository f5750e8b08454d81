import type { Photo } from '@/lib/community/photos';
import { uploadPhoto } from '@/lib/community/photoUpload';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SCREENSHOT: Photo = {
  uri: 'file:///original',
  mimeType: 'image/png',
  width: 1170,
  height: 2532,
  fileSize: 900_000,
};
const uploadFile = jest.fn();

function upload(overrides: Partial<Photo> = {}) {
  return uploadPhoto(
    { uploadFile },
    { ...SCREENSHOT, ...overrides },
    { url: '/images', headers: {}, signal: new AbortController().signal, onProgress: jest.fn() },
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  uploadFile.mockResolvedValue({ status: 201, body: '{"id": "image-1"}' });
  mockContext.renderAsync.mockResolvedValue({
    saveAsync: async () => ({ uri: 'file:///converted' }),
    release: jest.fn(),
  });
});

it('uploads a screenshot unchanged', async () => {
  await upload();

  expect(uploadFile.mock.calls[0][0].fileUri).toBe('file:///original');
});

it.each<Partial<Photo>>([
  { mimeType: 'image/heic' },
  { mimeType: 'image/gif' },
  { mimeType: undefined },
  { fileSize: 11_000_000 },
  { width: 12_000, height: 9000 },
])('converts a photo with %j', async (overrides) => {
  await upload(overrides);

  expect(uploadFile.mock.calls[0][0].fileUri).toBe('file:///converted');
});

it('scales the longer edge of a camera photo down', async () => {
  await upload({ mimeType: 'image/jpeg', width: 3024, height: 4032 });

  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2560 });
});

it('reports a photo that the phone cannot decode', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('decode failed'));

  await expect(upload({ mimeType: 'image/heic' })).rejects.toMatchObject({ code: 'image_corrupt' });
});

it.each([
  [429, '{"code": "rate_limited"}', 'rate_limited'],
  [413, 'Content Too Large', 'image_too_large'],
  [502, '<html>Bad Gateway</html>', 'service_unavailable'],
])('maps status %i with body %s to %s', async (status, body, code) => {
  uploadFile.mockResolvedValue({ status, body });

  await expect(upload()).rejects.toMatchObject({ code });
});
