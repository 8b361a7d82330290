import type { PrintJob } from '../../src/ports/PdfPrinter';

const CSS_PIXELS_PER_POINT = 4 / 3;
const IMAGE_PIXELS_PER_POINT = 2;

/** Returns the PDF image object of one page element. */
async function createImageObject(page: Element, paper: PrintJob['paper']): Promise<string> {
  const markup = [...page.ownerDocument.querySelectorAll('style'), page]
    .map((element) => new XMLSerializer().serializeToString(element))
    .join('');
  const size = `width="${paper.width * CSS_PIXELS_PER_POINT}" height="${paper.height * CSS_PIXELS_PER_POINT}"`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} style="background:white"><style>.page{margin:0!important;box-shadow:none!important}</style><foreignObject ${size}>${markup}</foreignObject></svg>`,
  )}`;
  await image.decode();

  const [width, height] = [paper.width * IMAGE_PIXELS_PER_POINT, paper.height * IMAGE_PIXELS_PER_POINT];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = atob(canvas.toDataURL('image/jpeg').replace(/^.*,/, ''));
  return createStream(
    jpeg,
    `/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
  );
}

function createStream(bytes: string, dictionary = ''): string {
  return `<<${dictionary}/Length ${bytes.length}>>\nstream\n${bytes}\nendstream`;
}

/** `objects` are numbered from 1, and hold one byte per character. */
function serializePdf(objects: readonly string[]): Blob {
  let body = '%PDF-1.4\n';
  let offsets = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const size = objects.length + 1;
  const file = `${body}xref\n0 ${size}\n${offsets}trailer\n<</Size ${size}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`;
  return new Blob([Uint8Array.from(file, (byte) => byte.charCodeAt(0))], { type: 'application/pdf' });
}

/** A web page has no API that prints to a file, so this PDF holds one image per page and no selectable text. */
export async function createImagePdf({ html, paper }: PrintJob): Promise<Blob> {
  const pages = [...new DOMParser().parseFromString(html, 'text/html').querySelectorAll('.page')];
  const images = await Promise.all(pages.map((page) => createImageObject(page, paper)));
  const getPageNumber = (index: number): number => 4 + 2 * index;
  return serializePdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => `${getPageNumber(index)} 0 R`).join(' ')}]>>`,
    createStream(`${paper.width} 0 0 ${paper.height} 0 0 cm /Picture Do`),
    ...images.flatMap((image, index) => [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${paper.width} ${paper.height}]/Contents 3 0 R/Resources<</XObject<</Picture ${getPageNumber(index) + 1} 0 R>>>>>>`,
      image,
    ]),
  ]);
}
