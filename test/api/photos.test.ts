import { keepHouse } from '@duovink/backend/housekeeping';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { blankImage } from '../support/photo';
import { refusalOf } from '../support/story';

const upload = async (person, image = blankImage().jpeg().toBuffer()) =>
  person.call('addPhoto', { body: await image });

test('a photo comes back upright and without its metadata', async ({ ward: { anna } }) => {
  const located = await blankImage()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '52/1 5/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(located).metadata()).exif).toBeDefined();
  const { width, height, exif, xmp } = await sharp(
    await anna.call('getPhoto', await upload(anna, located))
  ).metadata();
  expect([width, height, exif, xmp]).toEqual([30, 40, undefined, undefined]);
});

test('only a real, bounded image is taken', async ({ ward: { anna } }) => {
  const cutOff = (await blankImage(800, 600).jpeg().toBuffer()).subarray(0, 1000);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('text'),
    svg,
    cutOff,
    blankImage(8000, 8000).png().toBuffer(),
  ]) {
    expect(await refusalOf(upload(anna, bytes))).toBe('400 photo_invalid');
  }
});

test("photos and scan go along when an expired request is sent again, but not after a rejection or as someone else's", async ({
  system,
  ward,
}) => {
  const photoIds = [(await upload(ward.anna)).id];
  expect(await refusalOf(ward.send({ photoIds }, ward.cleo))).toBe('400 photo_unavailable');
  const first = await ward.send({ photoIds, packCode: '(01)08712345678906(17)270100' });
  await system.advance(180);
  await ward.onDuty(ward.bram);
  const again = await ward.accepted({ photoIds, repeats: first.id });
  expect(again).toMatchObject({ photoIds, warnings: ['pack_expired'] });
  await ward.bram.call('reject', { id: again.id, body: { reason: 'expired' } });
  expect(await refusalOf(ward.send({ photoIds }))).toBe('400 photo_unavailable');
});

test('a photo that was never sent is deleted after an hour', async ({ system, ward }) => {
  const [sent] = [await upload(ward.anna), await upload(ward.anna)];
  await ward.anna.call('cancel', await ward.send({ photoIds: [sent.id] }));
  await system.advance(3600);
  await keepHouse(system.context());
  expect(await system.database.sql('select id from photos')).toEqual([sent]);
});
