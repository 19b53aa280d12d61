import { isJpeg, removeJpegMetadata } from '../jpegMetadata';

const toHex = text => Buffer.from(text).toString('hex');

function createSegment(marker, payload) {
  return `ff${marker}${(payload.length / 2 + 2).toString(16).padStart(4, '0')}${payload}`;
}

// The scan data holds an escaped 0xFF and a restart marker.
const SCAN = `${createSegment('da', '0100')}12ff0034ffd056`;
const PIXELS = createSegment('db', '0001') + SCAN;
const EXIF = toHex('Exif\0\0');
const ROTATED_EXIF = createSegment(
  'e1',
  `${EXIF}4d4d002a00000008000101120003000000010006000000000000`,
);

const createJpeg = (...segments) => `ffd8${segments.join('')}ffd9`;

function removeMetadata(jpegHex) {
  const jpeg = Uint8Array.from(Buffer.from(jpegHex, 'hex'));
  return Buffer.from(removeJpegMetadata(jpeg)).toString('hex');
}

describe('removeJpegMetadata', () => {
  it('keeps every scan of a progressive image', () => {
    expect(removeMetadata(createJpeg(PIXELS, SCAN))).toBe(createJpeg(PIXELS, SCAN));
  });

  it('keeps the colour profile', () => {
    const jpeg = createJpeg(createSegment('e2', toHex('ICC_PROFILE\0P3')), PIXELS);

    expect(removeMetadata(jpeg)).toBe(jpeg);
  });

  it('keeps only the orientation of little-endian Exif with a location', () => {
    const orientationEntry = '120103000100000006000000';
    const gpsEntry = '258804000100000026000000';
    const tiff = `49492a00080000000200${orientationEntry}${gpsEntry}00000000${toHex('52N 13E')}`;

    const result = removeMetadata(createJpeg(createSegment('e1', EXIF + tiff), PIXELS));

    expect(result).toBe(createJpeg(ROTATED_EXIF, PIXELS));
  });

  it('keeps the orientation of big-endian Exif', () => {
    const jpeg = createJpeg(ROTATED_EXIF, PIXELS);

    expect(removeMetadata(jpeg)).toBe(jpeg);
  });

  it.each([
    ['XMP', createSegment('e1', toHex('http://ns.adobe.com/xap/1.0/\0GPSLatitude'))],
    ['IPTC', createSegment('ed', toHex('Photoshop 3.0\0Berlin'))],
    ['a comment', createSegment('fe', toHex('Berlin'))],
    ['truncated Exif', createSegment('e1', `${EXIF}4d4d002a0000ffff`)],
  ])('removes %s', (_name, segment) => {
    expect(removeMetadata(createJpeg(segment, PIXELS))).toBe(createJpeg(PIXELS));
  });

  it('removes data after the image', () => {
    expect(removeMetadata(createJpeg(PIXELS) + toHex('ftypmp42'))).toBe(createJpeg(PIXELS));
  });

  it('accepts fill bytes before a marker', () => {
    expect(removeMetadata(createJpeg('ffff', PIXELS))).toBe(createJpeg(PIXELS));
  });

  it('rejects a truncated image', () => {
    expect(() => removeMetadata(`ffd8${PIXELS}`)).toThrow('must have a marker at offset 21');
  });
});

it('does not take a PNG for a JPEG', () => {
  expect(isJpeg(Uint8Array.of(0x89, 0x50, 0x4e, 0x47))).toBe(false);
});
