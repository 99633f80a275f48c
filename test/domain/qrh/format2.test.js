import { filterDocumentByMsn } from '../../../domain/qrh/applicability.js';
import { listTextLines } from '../../../domain/qrh/documentContent.js';
import { buildDocumentXml, readBuiltDocument, readBuiltPackage, expectDefect } from './fixtures.js';

const CHECKLISTS = [
  buildDocumentXml(undefined, { id: 'approach', tab: 'CKL' }),
  buildDocumentXml(undefined, { id: 'early', tab: 'CKL', msns: '1234' }),
  buildDocumentXml(undefined, { id: 'late', tab: 'CKL', msns: '5678' }),
];

const buildActionXml = (challenge, attributes = '') =>
  `<action ${attributes}><challenge>${challenge}</challenge></action>`;

const buildDeferredXml = (checklistIds, attributes = '') =>
  `<deferred checklistIds="${checklistIds}" ${attributes}>${buildActionXml('Flaps')}</deferred>`;

describe('timers', () => {
  test.each([
    ['timerSeconds="30"', { timerSeconds: 30, timerRepeats: false }],
    ['timerSeconds="900" timerRepeats="true"', { timerSeconds: 900, timerRepeats: true }],
  ])('reads %s', async (attributes, expectedTimer) => {
    const { blocks } = await readBuiltDocument(buildActionXml('Agent 1', attributes));
    expect(blocks[0]).toMatchObject(expectedTimer);
  });

  test.each([
    ['timerSeconds="0"', 'is not a whole number'],
    ['timerSeconds="0:30"', 'is not a whole number'],
    ['timerSeconds="43201"', 'is more than 43200'],
    ['timerRepeats="true"', 'is missing the attribute "timerSeconds"'],
  ])('refuses %s', async (attributes, expectedReason) => {
    await expectDefect(readBuiltDocument(buildActionXml('Agent 1', attributes)), expectedReason);
  });
});

describe('deferred blocks', () => {
  const readWithChecklists = (body, attributes) =>
    readBuiltPackage({ documents: [buildDocumentXml(body, attributes), ...CHECKLISTS] });

  test('reads the checklist ids and numbers the items with those of the procedure', async () => {
    const { documents } = await readWithChecklists(
      buildActionXml('Thrust') + buildDeferredXml('early late'),
    );
    expect(documents[0].blocks[1]).toEqual({
      type: 'deferred',
      checklistIds: ['early', 'late'],
      blocks: [expect.objectContaining({ type: 'action', itemId: 'stall:1' })],
    });
  });

  test.each([
    ['the document', buildDeferredXml('early'), { msns: '1234' }],
    ['the block', `<text>A</text>${buildDeferredXml('early', 'msns="1234"')}`, {}],
    [
      'an enclosing block',
      `<text>A</text><section title="S" msns="1234">${buildDeferredXml('early')}</section>`,
      {},
    ],
  ])('needs no checklist for an aircraft that %s excludes', async (_, body, attributes) => {
    expect((await readWithChecklists(body, attributes)).documents).toHaveLength(4);
  });

  test.each([
    [buildDeferredXml('early'), {}, 'name no checklist that MSN 5678 has'],
    [buildDeferredXml('approach taxi'), {}, '"taxi" is not the id of a CKL document'],
    [buildDeferredXml('stall'), {}, '"stall" is not the id of a CKL document'],
    [buildDeferredXml('approach'), { tab: 'SOP' }, 'on tabs EMR and ABN only, not on SOP'],
    ['<deferred checklistIds="approach"/>', {}, '<deferred> is empty'],
    [
      `<deferred checklistIds="approach">${buildDeferredXml('approach')}</deferred>`,
      {},
      '<deferred> is inside another <deferred>',
    ],
  ])('refuses %s with %j', async (body, attributes, expectedReason) => {
    await expectDefect(readWithChecklists(body, attributes), expectedReason);
  });
});

describe('msns on a block', () => {
  const readLines = async (body, msn) =>
    listTextLines(filterDocumentByMsn(await readBuiltDocument(body), msn));

  test.each([
    ['1234', ['All', 'Early']],
    ['5678', ['All', 'Late']],
  ])('shows MSN %s its own blocks', async (msn, expectedLines) => {
    const body =
      '<text>All</text><note msns="01234">Early</note><note msns="5000-5999">Late</note>';
    expect(await readLines(body, msn)).toEqual(expectedLines);
  });

  test('gives an item the same id on every aircraft', async () => {
    const document = await readBuiltDocument(
      buildActionXml('Crossfeed', 'msns="1234"') + buildActionXml('Pumps'),
    );
    expect(filterDocumentByMsn(document, '5678').blocks).toMatchObject([{ itemId: 'stall:1' }]);
  });

  test('filters a list that is nested in a list', async () => {
    const body = '<list><item>A<list msns="1234"><item>B</item></list></item></list>';
    expect(await readLines(body, '5678')).toEqual(['A']);
  });

  test('hides a condition whose content is all for other aircraft', async () => {
    const body = `<text>A</text><condition text="If:">${buildActionXml('B', 'msns="1234"')}</condition>`;
    expect(await readLines(body, '5678')).toEqual(['A']);
  });

  test('keeps a condition that was written without content', async () => {
    expect(await readLines('<condition text="If:"/>', '5678')).toEqual(['If:']);
  });
});

describe('manifest', () => {
  const documents = [buildDocumentXml()];

  test('reads the operator', async () => {
    const qrhPackage = await readBuiltPackage({ documents, operator: 'Sample Air' });
    expect(qrhPackage.operator).toBe('Sample Air');
  });

  test('reads a format 1 package like the same package in format 2', async () => {
    expect(await readBuiltPackage({ documents, formatVersion: 1 })).toEqual(
      await readBuiltPackage({ documents, formatVersion: 2 }),
    );
  });

  test.each([
    ['timerSeconds', { documents: [buildDocumentXml(buildActionXml('A', 'timerSeconds="5"'))] }],
    ['deferred', { documents: [buildDocumentXml(buildDeferredXml('approach')), ...CHECKLISTS] }],
    ['msns', { documents: [buildDocumentXml('<text msns="1234">A</text>')] }],
    ['operator', { documents, operator: 'Sample Air' }],
  ])('refuses %s in a package that declares format 1', async (name, options) => {
    await expectDefect(
      readBuiltPackage({ ...options, formatVersion: 1 }),
      `"${name}" needs formatVersion="2"`,
    );
  });
});
