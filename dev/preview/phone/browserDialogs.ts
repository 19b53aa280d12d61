import type { PickedDocument } from '../../../src/platform/files';
import type { PhotoOrigin, PhotoPicker, PhotoPickResult } from '../../../src/platform/photoPicker';
import { FakeShareSheet } from '../../fakes/fakeDevice';
import { FakeDocumentPicker, type FakeFileStorage } from '../../fakes/fakeFiles';
import sampleMealUrl from './sampleMeal.svg';

const MAX_PHOTO_SIZE = 1024;

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function loadPhoto(url: string): Promise<PhotoPickResult> {
  const image = Object.assign(new Image(), { src: url });
  try {
    await image.decode();
  } catch {
    return { status: 'failed' };
  }
  const scale = Math.min(1, MAX_PHOTO_SIZE / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return { status: 'picked', jpegBase64: canvas.toDataURL('image/jpeg', 0.8).replace(/^.*,/, '') };
}

/** The camera returns a sample picture, and the gallery takes a file. */
export class BrowserPhotoPicker implements PhotoPicker {
  isCameraAllowed = true;

  async pickPhoto(origin: PhotoOrigin): Promise<PhotoPickResult> {
    if (origin === 'camera') {
      return this.isCameraAllowed ? loadPhoto(sampleMealUrl) : { status: 'denied' };
    }
    const file = await chooseFile('image/*');
    return file ? loadPhoto(URL.createObjectURL(file)) : { status: 'cancelled' };
  }
}

export class BrowserDocumentPicker extends FakeDocumentPicker {
  async pickDocument(type: 'zip' | 'csv'): Promise<PickedDocument | null> {
    const file = await chooseFile(type === 'zip' ? '.zip' : '.csv,.tsv,.txt');
    this.selectedDocument = file && {
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
    return super.pickDocument(type);
  }
}

/** Downloads a shared file. The panel shows shared links. */
export class BrowserShareSheet extends FakeShareSheet {
  constructor(private readonly files: FakeFileStorage) {
    super();
  }

  async shareFile({ path, mimeType }: { path: string; mimeType: string }): Promise<void> {
    const blob = new Blob([this.files.getBytes(path) as Uint8Array<ArrayBuffer>], {
      type: mimeType,
    });
    const download = path.slice(path.lastIndexOf('/') + 1);
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(blob),
      download,
    }).click();
  }
}
