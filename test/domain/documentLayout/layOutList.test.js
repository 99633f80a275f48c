import { layOutList } from '../../../domain/documentLayout/layOutList.js';
import { readBuiltDocument } from '../qrh/fixtures.js';

const formatLine = ({ markers, content }) =>
  [...markers.map(({ text, isVisible }) => (isVisible ? text : '_')), content[0].text].join(' ');

test('marks each item on its first line and indents its other lines', async () => {
  const { blocks } = await readBuiltDocument(`<list ordered="true">
    <item>Before<list><item>Inner</item></list>After</item>
    <item><list><item>Only</item></list></item>
  </list>`);

  expect(layOutList(blocks[0]).map(formatLine)).toEqual([
    '1. Before',
    '_ – Inner',
    '_ After',
    '2. – Only',
  ]);
});
