// A converted package keeps its ZIP file, which exists nowhere else.
import { writePackage } from '../../domain/conversion/package/writePackage.js';
import {
  TEMPLATE_FILE_NAME,
  writeTemplate,
} from '../../domain/conversion/workbook/writeWorkbook.js';
import { getPackagePath } from '../packages/packageDirectories.js';
import { discardStagedPackage, stagePackage } from '../packages/packageThunks.js';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const getZipPath = ({ id }) => getPackagePath(id, 'package.zip');

/** Stages the package of `draft`. Resolves as stagePackage does, and rejects as writePackage does. */
export const stageDraft =
  (draft, { onProgress, signal }) =>
  async (dispatch, _getState, { fileStorage }) => {
    onProgress(0);
    const zipBytes = await writePackage(draft, {
      signal,
      onProgress: (fraction) => onProgress(fraction / 2),
    });
    const stagedPackage = await dispatch(
      stagePackage(zipBytes, {
        source: 'conversion',
        signal,
        onProgress: (fraction) => onProgress((1 + fraction) / 2),
      }),
    );
    try {
      await fileStorage.writeFile(getZipPath(stagedPackage.qrhPackage), zipBytes);
    } catch (error) {
      await dispatch(discardStagedPackage(stagedPackage));
      throw error;
    }
    return stagedPackage;
  };

export const shareConvertedPackage =
  (qrhPackage) =>
  async (_dispatch, _getState, { fileStorage, systemShare }) => {
    await systemShare.shareFile({
      fileName: `${qrhPackage.aircraftType} QRH ${qrhPackage.qrhVersion}.zip`,
      mimeType: 'application/zip',
      content: await fileStorage.readBytes(getZipPath(qrhPackage)),
    });
  };

export const shareTemplate =
  () =>
  async (_dispatch, _getState, { systemShare }) => {
    await systemShare.shareFile({
      fileName: TEMPLATE_FILE_NAME,
      mimeType: XLSX_MIME_TYPE,
      content: await writeTemplate(),
    });
  };
