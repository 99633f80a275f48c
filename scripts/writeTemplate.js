import { writeFile } from 'node:fs/promises';
import { TEMPLATE_FILE_NAME, writeTemplate } from '../domain/conversion/workbook/writeWorkbook.js';

await writeFile(`docs/${TEMPLATE_FILE_NAME}`, await writeTemplate());
