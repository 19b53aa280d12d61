import { sumBy } from '../utils/math';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP15 = 0xef;
const COMMENT = 0xfe;

/** A segment starts with a two-byte marker and a two-byte length. */
const SEGMENT_HEADER_LENGTH = 4;
/** The application segments that a decoder needs for correct colours. */
const COLOR_SIGNATURES = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

const EXIF_SIGNATURE = 'Exif\0\0';
const TIFF_LITTLE_ENDIAN = 0x4949;
const TIFF_ENTRY_LENGTH = 12;
const ORIENTATION_TAG = 0x0112;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function toCharCodes(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

function hasSignature(segment: Uint8Array, signature: string): boolean {
  return toCharCodes(signature).every(
    (charCode, index) => segment[SEGMENT_HEADER_LENGTH + index] === charCode,
  );
}

/** Inside scan data, 0xFF is followed only by a zero byte or a restart marker. */
function findScanEnd(jpeg: Uint8Array, startOffset: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const marker = jpeg[offset + 1] ?? 0;
    if (marker !== 0 && (marker < FIRST_RESTART || marker > LAST_RESTART)) {
      return offset;
    }
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 2);
  }
  return jpeg.length;
}

/** Returns the segments between the start and end markers. A scan includes its data. */
function splitSegments(jpeg: Uint8Array): Uint8Array[] {
  const segments = [];
  let offset = 2;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg[offset + 1];
    if (marker === END_OF_IMAGE) {
      return segments;
    }
    if (marker === MARKER_PREFIX) {
      // Any marker may be preceded by fill bytes.
      offset += 1;
      continue;
    }
    const headerEnd = offset + 2 + toDataView(jpeg).getUint16(offset + 2);
    const endOffset = marker === START_OF_SCAN ? findScanEnd(jpeg, headerEnd) : headerEnd;
    segments.push(jpeg.subarray(offset, endOffset));
    offset = endOffset;
  }
  throw new Error(`jpeg must have a marker at offset ${offset}, got ${jpeg[offset]}`);
}

function readOrientation(exifSegment: Uint8Array): number | null {
  const tiff = toDataView(exifSegment.subarray(SEGMENT_HEADER_LENGTH + EXIF_SIGNATURE.length));
  try {
    const isLittleEndian = tiff.getUint16(0) === TIFF_LITTLE_ENDIAN;
    const directoryOffset = tiff.getUint32(4, isLittleEndian);
    const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);

    for (let index = 0; index < entryCount; index++) {
      const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_LENGTH;
      if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
        return tiff.getUint16(entryOffset + 8, isLittleEndian);
      }
    }
  } catch {
    // An offset outside the segment means damaged Exif, which does not affect the pixels.
  }
  return null;
}

function createOrientationSegment(orientation: number): Uint8Array {
  const tiffHeader = [...toCharCodes('MM'), 0, 42, 0, 0, 0, 8];
  const entryCount = [0, 1];
  // Tag, type (SHORT), value count and value.
  const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const nextDirectoryOffset = [0, 0, 0, 0];
  const tiff = [...tiffHeader, ...entryCount, ...entry, ...nextDirectoryOffset];
  const payload = [...toCharCodes(EXIF_SIGNATURE), ...tiff];
  return Uint8Array.of(MARKER_PREFIX, APP1, 0, payload.length + 2, ...payload);
}

function sanitizeSegment(segment: Uint8Array): Uint8Array[] {
  const marker = toDataView(segment).getUint8(1);
  if (marker === APP1 && hasSignature(segment, EXIF_SIGNATURE)) {
    const orientation = readOrientation(segment);
    return orientation ? [createOrientationSegment(orientation)] : [];
  }
  if (marker >= APP0 && marker <= APP15) {
    return COLOR_SIGNATURES.some(signature => hasSignature(segment, signature)) ? [segment] : [];
  }
  return marker === COMMENT ? [] : [segment];
}

/**
 * Keeps only the pixels, the colour profile and the orientation. That removes the location from
 * Exif, XMP and IPTC, and whatever follows the image, such as the video of a motion photo.
 */
export function removeJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const parts = [
    Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE),
    ...splitSegments(jpeg).flatMap(sanitizeSegment),
    Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
  ];
  const output = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    output.set(part, offset);
    offset += part.length;
  }
  return output;
}
