import {ImageManipulator} from 'expo-image-manipulator';
import {imageProcessor} from '../../services/imageProcessor';

jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}}));

const OPTIONS = {maxSidePx: 4096, format: 'jpeg', quality: 0.95};

/** Makes the library render bitmaps of `sizes` in turn, and returns its context. */
function mockContext(...sizes) {
  const context = {resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(), release: jest.fn()};
  for (const size of sizes) {
    context.renderAsync.mockResolvedValueOnce({
      ...size,
      release: jest.fn(),
      saveAsync: async () => ({...size, uri: 'file:///out'}),
    });
  }
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('does not resize an image within the limit', async () => {
  const context = mockContext({width: 4096, height: 3000});
  await imageProcessor.renderImage('file:///in', OPTIONS);
  expect(context.resize).not.toHaveBeenCalled();
});

it('limits the longer side of the upright image', async () => {
  const context = mockContext({width: 6000, height: 8000}, {width: 3072, height: 4096});
  await imageProcessor.renderImage('file:///in', OPTIONS);
  expect(context.resize).toHaveBeenCalledWith({height: 4096});
});

it('returns the size of the saved file', async () => {
  mockContext({width: 8000, height: 6000}, {width: 4096, height: 3072});
  expect(await imageProcessor.renderImage('file:///in', OPTIONS)).toEqual({
    uri: 'file:///out',
    widthPx: 4096,
    heightPx: 3072,
  });
});

it('releases native memory when decoding fails', async () => {
  const context = mockContext();
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));
  await expect(imageProcessor.renderImage('file:///in', OPTIONS)).rejects.toThrow('Loading bitmap failed');
  expect(context.release).toHaveBeenCalled();
});
