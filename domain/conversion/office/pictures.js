import { isImageSizeAllowed } from '../../qrh/limits.js';
import { inspectImage } from '../../qrh/parsers/inspectImage.js';
import { findChild, listDescendants } from './xmlTree.js';

/** Tells the crew that the source has more here. */
export const MISSING_PICTURE = {
  type: 'text',
  text: '[Picture not converted]',
  flags: [{ code: 'unreadablePicture' }],
};

function parseImage(bytes) {
  const { extension, width, height, isComplete } = inspectImage(bytes) ?? {};
  return isComplete && isImageSizeAllowed(width, height)
    ? { bytes, extension, width, height }
    : null;
}

/** Resolves to a Map from relationship id to image, with null for one that a package refuses. */
export async function readImages(officeFile, relationships) {
  const imagesByPath = new Map();
  for (const { type, path } of relationships) {
    if (type === 'image' && officeFile.hasPart(path) && !imagesByPath.has(path)) {
      imagesByPath.set(path, parseImage(await officeFile.readBytes(path)));
    }
  }
  return new Map(relationships.map(({ id, path }) => [id, imagesByPath.get(path)]));
}

const isCroppedOrRotated = (drawing) =>
  ['srcRect', 'xfrm']
    .flatMap((name) => listDescendants(drawing, name))
    .some(({ attributes }) => Object.values(attributes).some((value) => value !== '0'));

/** Returns the paragraph fields of each picture in the element `drawing`. */
export function listPictures(drawing, imagesById) {
  const references = ['blip', 'imagedata'].flatMap((name) => listDescendants(drawing, name));
  const flags = [
    isCroppedOrRotated(drawing) && { code: 'editedPicture' },
    findChild(drawing, 'anchor') && { code: 'floatingPicture' },
  ].filter(Boolean);
  return references.map(({ attributes }) => {
    const image = imagesById.get(attributes['r:embed'] ?? attributes['r:id']);
    return image ? { type: 'image', text: '', image, flags } : MISSING_PICTURE;
  });
}
