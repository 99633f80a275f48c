import {
  buildDocumentXml,
  buildJpeg,
  buildPng,
  expectDefect,
  readBuiltPackage,
} from './fixtures.js';

const readWithImage = (content) =>
  readBuiltPackage({
    documents: [buildDocumentXml('<image path="a.png"/>')],
    files: { 'a.png': content },
  });

test.each([
  ['a GIF', 'GIF89a'],
  ['an empty file', ''],
  ['half a header', buildPng(1, 1).slice(0, 20)],
  ['zero pixels wide', buildPng(0, 1)],
])('refuses an image that is %s', async (_, content) => {
  await expectDefect(readWithImage(content), 'a.png: the file is not a PNG or JPEG image');
});

test.each([
  ['a PNG that ends in its pixel data', buildPng(1, 1, Buffer.alloc(100)).slice(0, 90)],
  ['a PNG without its last byte', buildPng(1, 1).slice(0, -1)],
  ['a JPEG with only the end marker of its thumbnail', buildJpeg(1, 1).slice(0, -2)],
])('refuses %s', async (_, content) => {
  await expectDefect(readWithImage(content), 'a.png: the image is truncated');
});

test.each([
  ['PNG', buildPng(1, 1)],
  ['JPEG', buildJpeg(1, 1)],
])('accepts a %s with data after its end', async (_, content) => {
  const { images } = await readWithImage(Buffer.concat([content, Buffer.alloc(50, 0xd9)]));
  expect(images).toHaveLength(1);
});

test.each([
  [12_000, 12_000],
  [5000, 5001],
  [10, 10_001],
])('refuses an image of %i × %i pixels and states the limit', async (width, height) => {
  await expectDefect(
    readWithImage(buildPng(width, height)),
    `the image is ${width} × ${height} pixels; the limit is 25 megapixels and 10000 pixels a side`,
  );
});

test('accepts an image at both limits', async () => {
  expect((await readWithImage(buildJpeg(10_000, 2500))).images).toHaveLength(1);
});
