import {buildImage} from '../../server/test/support/factories.js';
import {listBoxTypes} from '../../server/test/support/mediaSamples.js';
import {buildSampleFile, expect, test} from './fixtures.mjs';

const LOCATION = '+12.3456+065.4321';

/** Opens the library entry, and returns its image or video element. */
const openEntry = async (backOffice, fileName) => {
  await backOffice.followLink(fileName);
  return backOffice.page.locator('.media-details > :is(img, video)');
};

const uploadFile = async (backOffice, file) => {
  await backOffice.openPage('media');
  await backOffice.getField('Upload files').setInputFiles(file);
};

const uploadAndOpen = async (backOffice, file) => {
  await uploadFile(backOffice, file);
  return openEntry(backOffice, file.name);
};

const fetchSource = async element => {
  const response = await element
    .page()
    .request.get(await element.getAttribute('src'), {failOnStatusCode: true});
  return response.body();
};

/** Returns the mean red, green and blue values of the image's central 5:3 crop. */
const measureMeanColor = element =>
  element.evaluate(async image => {
    await image.decode();
    const context = new OffscreenCanvas(320, 192).getContext('2d');
    const width = (192 * image.naturalWidth) / image.naturalHeight;
    context.drawImage(image, (320 - width) / 2, 0, width, 192);
    const {data} = context.getImageData(0, 0, 320, 192);
    const sums = [0, 0, 0, 0];
    data.forEach((value, index) => {
      sums[index % 4] += value;
    });
    return sums.slice(0, 3).map(sum => sum / (320 * 192));
  });

test('a Display P3 HEIC photo has the colors of its source', async ({
  backOffice,
}) => {
  await backOffice.openPage('media');
  const expectedColor = await measureMeanColor(
    await openEntry(backOffice, 'cover-citrus-plate.jpg'),
  );

  const image = await uploadAndOpen(
    backOffice,
    buildSampleFile('display-p3.heic'),
  );

  await expect(image).toHaveJSProperty('naturalHeight', 192);
  const differences = (await measureMeanColor(image)).map((value, index) =>
    Math.abs(value - expectedColor[index]),
  );
  expect(Math.max(...differences)).toBeLessThan(2);
});

test('a tall image stays about 600 pixels wide', async ({backOffice}) => {
  const image = await uploadAndOpen(backOffice, buildSampleFile('tall.png'));

  await expect(image).toHaveJSProperty('naturalWidth', 596);
});

test('a rotated video is upright', async ({backOffice}) => {
  const video = await uploadAndOpen(
    backOffice,
    buildSampleFile('rotated-with-location.mov'),
  );

  await expect(video).toHaveJSProperty('videoWidth', 90);
  await expect(video).toHaveJSProperty('videoHeight', 160);
});

test('a fragmented video plays to its end', async ({backOffice}) => {
  const video = await uploadAndOpen(
    backOffice,
    buildSampleFile('fragmented.mp4'),
  );

  await video.evaluate(element => element.play());

  await expect(video).toHaveJSProperty('ended', true);
});

test('an HEVC video is tagged hvc1', async ({backOffice}) => {
  const video = await uploadAndOpen(
    backOffice,
    buildSampleFile('hevc-hev1.mp4'),
  );

  expect((await fetchSource(video)).includes('hvc1')).toBe(true);
});

for (const fileName of [
  'rotated-with-location.mov',
  'fragmented.mp4',
  'hevc-hev1.mp4',
]) {
  test(`${fileName} is served with moov before mdat`, async ({backOffice}) => {
    const video = await uploadAndOpen(backOffice, buildSampleFile(fileName));

    expect(listBoxTypes(await fetchSource(video))).toEqual([
      'ftyp',
      'moov',
      'mdat',
    ]);
  });
}

for (const fileName of ['vp9.mp4', 'h264-444.mp4']) {
  test(`${fileName} is rejected with the format to export`, async ({
    backOffice,
  }) => {
    await uploadFile(backOffice, buildSampleFile(fileName));

    await expect(backOffice.alert).toContainText(
      'Export it as MP4, with H.264 video (8-bit, 4:2:0)',
    );
  });
}

for (const file of [
  buildSampleFile('rotated-with-location.mov'),
  {
    name: 'phone.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildImage()
      .withExif({IFD3: {GPSLatitude: '12/1 20/1 0/1', GPSMapDatum: LOCATION}})
      .jpeg()
      .toBuffer(),
  },
]) {
  test(`${file.name} is served without its location`, async ({backOffice}) => {
    const element = await uploadAndOpen(backOffice, file);

    expect(file.buffer.includes(LOCATION)).toBe(true);
    expect((await fetchSource(element)).includes(LOCATION)).toBe(false);
  });
}
