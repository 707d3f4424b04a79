import type {
  ImageResizer,
  LocalFile,
  LocalImage,
  PickDocumentResult,
  PickImagesResult,
} from '../../src/shared/services';

function chooseFiles(accept: string, allowsMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: allowsMultiple,
    });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [])),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

async function toLocalImage(file: File): Promise<LocalImage> {
  const { width, height } = await createImageBitmap(file);
  return { ...toLocalFile(file), width, height };
}

export async function pickBrowserImages(
  selectionLimit: number,
): Promise<PickImagesResult> {
  const files = await chooseFiles('image/*', selectionLimit > 1);
  if (files.length === 0) {
    return { status: 'canceled' };
  }
  try {
    return {
      status: 'picked',
      images: await Promise.all(
        files.slice(0, selectionLimit).map(toLocalImage),
      ),
    };
  } catch {
    return { status: 'failed' };
  }
}

export async function pickBrowserSpreadsheet(): Promise<PickDocumentResult> {
  const [file] = await chooseFiles('.csv,.xlsx', false);
  return file
    ? { status: 'picked', file: toLocalFile(file) }
    : { status: 'canceled' };
}

export const canvasImageResizer: ImageResizer = {
  async resizeImage(image, maxDimension) {
    const response = await fetch(image.uri);
    const bitmap = await createImageBitmap(await response.blob());
    const scale = Math.min(
      1,
      maxDimension / Math.max(bitmap.width, bitmap.height),
    );
    const size = {
      width: Math.round(bitmap.width * scale),
      height: Math.round(bitmap.height * scale),
    };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
    const uri = canvas.toDataURL('image/jpeg', 0.8);
    return {
      ...size,
      uri,
      name: image.name,
      mimeType: 'image/jpeg',
      sizeBytes: Math.round(uri.length * 0.75),
    };
  },
};
