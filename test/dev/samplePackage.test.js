import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';
import { readPackage } from '../../domain/qrh/readPackage.js';

const listBlockTypes = (blocks = []) =>
  blocks.flatMap((block) => [block.type, ...listBlockTypes(block.blocks)]);

describe('sample package', () => {
  let samplePackage;

  beforeAll(async () => {
    samplePackage = await readPackage(await buildSampleZip());
  });

  test('reads as CX-200 QRH 2027.1 for three aircraft', () => {
    expect(samplePackage).toMatchObject({
      aircraftType: 'CX-200',
      qrhVersion: '2027.1',
      aircraft: [{ msn: '1234' }, { msn: '5678' }, { msn: '5702' }],
    });
  });

  test('covers the six standard tabs and one custom tab', () => {
    const tabIds = new Set(samplePackage.documents.map(({ tab }) => tab));

    expect([...tabIds]).toEqual(['EMR', 'ABN', 'OPS', 'CKL', 'SOP', 'OEB', 'CAB']);
  });

  test('uses every block type', () => {
    const blockTypes = samplePackage.documents.flatMap(({ blocks }) => listBlockTypes(blocks));

    expect(new Set(blockTypes)).toEqual(
      new Set([
        'action',
        'actionBlock',
        'caution',
        'condition',
        'deferred',
        'ecamRef',
        'image',
        'list',
        'note',
        'section',
        'table',
        'text',
        'trimCalculator',
        'warning',
      ]),
    );
  });

  test('ends every non-CKL document with the not-for-flight note', () => {
    const expectedNote = { type: 'note', content: [{ text: 'Fictional sample. Not for flight.' }] };

    for (const { id, blocks } of samplePackage.documents.filter(({ tab }) => tab !== 'CKL')) {
      expect({ id, lastBlock: blocks.at(-1) }).toEqual({ id, lastBlock: expectedNote });
    }
  });
});

describe('buildSampleZip', () => {
  afterEach(() => jest.useRealTimers());

  test('produces the same bytes at a different system time', async () => {
    const firstZip = await buildSampleZip();
    jest.useFakeTimers({ now: new Date('2040-06-01'), doNotFake: ['nextTick', 'setImmediate'] });

    expect(await buildSampleZip()).toEqual(firstZip);
  });

  test('replaces an XML file with the text that editFile returns', async () => {
    const zipBytes = await buildSampleZip({
      editFile: (path, text) =>
        path === 'manifest.xml' ? text.replace('2027.1', '2027.2') : undefined,
    });

    expect((await readPackage(zipBytes)).qrhVersion).toBe('2027.2');
  });
});
