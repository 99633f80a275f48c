import { isConvertibleFile } from '../domain/conversion/fileFormats.js';
import { writePackage } from '../domain/conversion/package/writePackage.js';
import { readPackage } from '../domain/qrh/readPackage.js';
import { createMappedDraft } from './mapColumns.js';
import { readPackageFile } from './readInputFile.js';
import { readSourceFile } from './readSourceFile.js';

/** Resolves to the result of readPackage for a ZIP file or a workbook. */
export async function readAnyPackage(typedPath) {
  if (!isConvertibleFile(typedPath)) return (await readPackageFile(typedPath)).qrhPackage;
  return readPackage(await writePackage(await createMappedDraft(await readSourceFile(typedPath))));
}
