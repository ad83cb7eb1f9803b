import { PDFDocument } from '@cantoo/pdf-lib';
import { CONTENT_TYPES, type DocumentType } from '@relais/contracts';
import type { FileContent } from '@relais/server/features/files/store-file';
import sharp from 'sharp';

import { drawSpecimen } from './draw-specimen';
import { SPECIMEN_CONTENTS, type SpecimenContent } from './specimen-contents';

export interface SpecimenOptions {
  isBlurred?: boolean;
  isPdf?: boolean;
  hasReverseSide?: boolean;
}

async function convertToPdf(jpeg: Buffer): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(new Uint8Array(jpeg));
  pdf.addPage([image.width, image.height]).drawImage(image);
  return Buffer.from(await pdf.save());
}

export function renderSpecimenFiles(
  { type, holderName, expiresAt }: { type: DocumentType; holderName: string; expiresAt?: string },
  { isBlurred = false, isPdf, hasReverseSide }: SpecimenOptions,
): Promise<FileContent[]> {
  const front = SPECIMEN_CONTENTS[type];
  const reverse: SpecimenContent = {
    ...front,
    title: `${front.title} (verso)`,
    fields: [['Adresse', '7 avenue des Tilleuls']],
  };
  return Promise.all(
    (hasReverseSide ? [front, reverse] : [front]).map(async (content, index) => {
      const svg = Buffer.from(drawSpecimen(content, holderName, expiresAt));
      const jpeg = await sharp(svg)
        .blur(isBlurred && 5)
        .jpeg()
        .toBuffer();
      return isPdf
        ? {
            fileName: 'document.pdf',
            contentType: CONTENT_TYPES.pdf,
            content: await convertToPdf(jpeg),
          }
        : { fileName: `page-${index + 1}.jpg`, contentType: CONTENT_TYPES.jpeg, content: jpeg };
    }),
  );
}
