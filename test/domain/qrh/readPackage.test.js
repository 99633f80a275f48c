import { readPackage } from '../../../domain/qrh/readPackage.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import {
  buildDocumentXml,
  buildJpeg,
  buildManifestXml,
  buildPng,
  readBuiltDocument,
  readBuiltPackage,
} from './fixtures.js';

describe('package content', () => {
  test('reads the manifest, documents and trim tables', async () => {
    const qrhPackage = await readBuiltPackage({
      qrhVersion: '2.10',
      effectiveDate: '2028-02-29',
      aircraft: [{ msn: '0123', registration: 'X-SAMA', variant: 'A' }, { msn: '7' }],
      documents: [buildDocumentXml('<trimCalculator/>')],
      files: {
        'trim.xml': `<trim><trimTable variant="A">
          <row cgPercent="30" thsDeg="-0.5"/><row cgPercent="9.5" thsDeg="+1.0"/>
        </trimTable></trim>`,
      },
    });

    expect(qrhPackage).toEqual({
      aircraftType: 'CX-200',
      qrhVersion: '2.10',
      effectiveDate: '2028-02-29',
      aircraft: [
        { msn: '0123', registration: 'X-SAMA', variant: 'A' },
        { msn: '7', registration: null, variant: null },
      ],
      customTabs: [],
      trimTables: [
        {
          variant: 'A',
          rows: [
            { cgPercent: 9.5, thsDeg: 1 },
            { cgPercent: 30, thsDeg: -0.5 },
          ],
        },
      ],
      documents: [
        {
          id: 'stall',
          tab: 'ABN',
          category: 'General',
          title: 'ENGINE STALL',
          severity: null,
          emergencyType: null,
          applicableMsns: [],
          blocks: [{ type: 'trimCalculator' }],
        },
      ],
      images: [],
    });
  });

  test('orders documents as the manifest lists them', async () => {
    const { documents } = await readBuiltPackage({
      documents: ['a', 'b', 'c'].map((id) => buildDocumentXml(undefined, { id })),
      files: {
        'manifest.xml': buildManifestXml(
          '<file path="documents/2.xml"/><file path="documents/1.xml"/>',
        ),
      },
    });
    expect(documents.map(({ id }) => id)).toEqual(['a', 'c', 'b']);
  });

  test('lists the custom tabs that have documents, titled by the manifest or by id', async () => {
    const { customTabs } = await readBuiltPackage({
      documents: ['CAB', 'mel'].map((tab) => buildDocumentXml(undefined, { id: tab, tab })),
      files: {
        'manifest.xml': buildManifestXml(
          '<file path="documents/1.xml"/><tab id="cab" title="Cabin"/><tab id="X" title="Unused"/>',
        ),
      },
    });
    expect(customTabs).toEqual([
      { id: 'CAB', title: 'Cabin' },
      { id: 'MEL', title: 'MEL' },
    ]);
  });

  test('reads each image once, with its type and size from its header', async () => {
    const [pngBytes, jpegBytes] = [buildPng(640, 480), buildJpeg(300, 700)];
    const { documents, images } = await readBuiltPackage({
      documents: [
        buildDocumentXml(
          '<image path="a.png" caption="A"/><image path="b.png"/><image path="A.PNG"/>',
        ),
      ],
      files: { 'a.png': pngBytes, 'b.png': jpegBytes },
    });
    expect(documents[0].blocks).toEqual([
      { type: 'image', fileName: '0.png', width: 640, height: 480, caption: 'A' },
      { type: 'image', fileName: '1.jpg', width: 300, height: 700, caption: null },
      { type: 'image', fileName: '0.png', width: 640, height: 480, caption: null },
    ]);
    expect(images).toEqual([
      { fileName: '0.png', bytes: pngBytes },
      { fileName: '1.jpg', bytes: jpegBytes },
    ]);
  });

  test.each([
    ['', []],
    ['1234, 5000-5999', ['1234', '5000-5999']],
    ['0012;7 8,', ['12', '7', '8']],
    ['0500 – 0599', ['500-599']],
  ])('reads msns="%s"', async (msns, expectedMsns) => {
    expect((await readBuiltDocument(undefined, { msns })).applicableMsns).toEqual(expectedMsns);
  });

  test('accepts an MSN with letters when the manifest lists it', async () => {
    const { documents } = await readBuiltPackage({
      aircraft: [{ msn: 'LJ-12' }],
      documents: [buildDocumentXml(undefined, { msns: 'lj-12' })],
    });
    expect(documents[0].applicableMsns).toEqual(['LJ-12']);
  });

  test('accepts two documents of one emergencyType for different aircraft', async () => {
    const { documents } = await readBuiltPackage({
      documents: ['1234', '5678'].map((msns) =>
        buildDocumentXml(undefined, { id: msns, tab: 'EMR', emergencyType: 'evacuation', msns }),
      ),
    });
    expect(documents).toHaveLength(2);
  });
});

describe('a long import', () => {
  let zipBytes;

  beforeEach(async () => {
    zipBytes = await buildPackageZip({
      documents: ['a', 'b', 'c'].map((id) => buildDocumentXml(undefined, { id })),
    });
    let currentTimeMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (currentTimeMs += 100));
  });

  afterEach(() => jest.restoreAllMocks());

  test('reports increasing progress up to 1', async () => {
    const fractions = [];
    await readPackage(zipBytes, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions[0]).toBeLessThan(1);
    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('rejects with an AbortError when a timer aborts it between slices', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));
    await expect(
      readPackage(zipBytes, { onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
