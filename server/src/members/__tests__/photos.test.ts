import sharp from 'sharp';
import { refusalOf, testServer } from '../../../../test/server';

const world = testServer();

const canvas = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });
const upload = ({ api }, bytes) => api.setPhoto({ photo: new Blob([bytes]) });

test('a photo stored sideways with GPS comes out upright, small and bare', async () => {
  const member = await world.town().member();
  const blueLeft = await canvas(1600, 800)
    .composite([{ input: await canvas(800, 800, 'blue').png().toBuffer(), gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { photoUrl } = await upload(member, blueLeft);
  const response = await fetch(photoUrl);
  const served = sharp(Buffer.from(await response.arrayBuffer()));
  const { width, height, exif, orientation } = await served.metadata();
  const [red, , blue] = await served
    .extract({ left: 350, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect({ width, height, exif, orientation }).toEqual({ width: 360, height: 720 });
  expect(blue).toBeGreaterThan(red);
  expect(response.headers.get('cache-control')).toContain('immutable');

  await member.api.removePhoto();
  expect((await fetch(photoUrl)).status).toBe(404);
});

test.each([
  ['text', async () => 'Not a picture', 422, /JPEG, PNG or WebP/],
  [
    'an SVG',
    async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    422,
    /JPEG, PNG or WebP/,
  ],
  [
    'a cut-off JPEG',
    async () => (await canvas(400, 400).jpeg().toBuffer()).subarray(0, 400),
    422,
    /couldn’t read/,
  ],
  ['11 MB', async () => Buffer.alloc(11 * 2 ** 20), 413, /10 MB/],
  ['56 megapixels', () => canvas(8000, 7000).jpeg().toBuffer(), 413, /50 megapixels/],
])('%s is refused with the reason', async (_name, make, status, message) => {
  const refused = await refusalOf(upload(await world.town().member(), await make()));

  expect(refused).toMatchObject({ status, message: expect.stringMatching(message) });
});
