import { layOutTable } from '../../../domain/documentLayout/layOutTable.js';
import { readBuiltDocument } from '../qrh/fixtures.js';

function buildCellXml(source) {
  const [, text, colspan = 1, rowspan = 1] = /^(.*?)(?:>(\d))?(?:\^(\d))?$/.exec(source.trim());
  return `<cell colspan="${colspan}" rowspan="${rowspan}">${text}</cell>`;
}

/** In each of `lines`, "#" starts a header, "|" separates cells, and ">2" and "^2" are spans. */
export async function layOutPage(...lines) {
  const rows = lines.map((line) => {
    const cells = line.replace('#', '').split('|').map(buildCellXml);
    return `<row header="${line.startsWith('#')}">${cells.join('')}</row>`;
  });
  const { blocks } = await readBuiltDocument(`<table>${rows.join('')}</table>`);
  return layOutTable(blocks[0])[0];
}

export const LANDING_DISTANCE_LINES = [
  '# Weight^2 | VREF^2 | Runway condition code>6',
  '# Dry | Good | Good to medium | Medium | Medium to poor | Poor',
  '50 t | 122 kt | 1,080 | 1,360 | 1,570 | 1,740 | 1,980 | 2,790',
  '55 t | 128 kt | 1,150>2 | 1,680 | 1,860 | Not permitted>2',
  'Add 15 % to each distance>8',
];
