import { buildPackageZip } from './buildPackageZip.js';

/** A package whose only document, the evacuation procedure, reads "Revision <qrhVersion>". */
export const buildRevisionZip = (qrhVersion, manifestOptions) =>
  buildPackageZip({
    qrhVersion,
    documents: [
      `<document id="evacuation" tab="EMR" title="EVACUATION" emergencyType="evacuation">
        <note>Revision ${qrhVersion}</note>
      </document>`,
    ],
    ...manifestOptions,
  });
