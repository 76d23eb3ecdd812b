import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { MIME_TYPES } from '@pixmill/contract/formats';
import type { PdfOptions } from '@pixmill/contract/options';
import { MM_PER_INCH } from '@pixmill/contract/pdf-layout';
import type { Notice, TaskOutput } from '@pixmill/contract/tasks';
import PDFDocument from 'pdfkit';

import { openImage } from '../open-image';
import { getOutputNotices } from '../output';
import { TaskError } from '../task-error';
import type { OperationContext } from '../types';
import { drawJpeg } from './draw-jpeg';
import { type Page, preparePage } from './prepare-page';

const POINTS_PER_MM = 72 / MM_PER_INCH;

/** Writes one page per input, in order. Only one input is in memory at a time. */
export async function createPdf(
  inputPaths: string[],
  options: PdfOptions,
  context: OperationContext,
): Promise<TaskOutput> {
  const { outputPath, signal, onProgress } = context;
  const notices = new Set<Notice>();

  async function* generateBytes(): AsyncGenerator<Buffer> {
    const document = new PDFDocument({ autoFirstPage: false, info: { Creator: 'Pixmill' } });
    for (const [inputIndex, inputPath] of inputPaths.entries()) {
      try {
        const source = await openImage(inputPath, signal);
        await addPage(document, await preparePage(source, options, signal));
        for (const notice of getOutputNotices(source, 'jpg')) notices.add(notice);
      } catch (error) {
        throw error instanceof TaskError
          ? new TaskError(error.code, error.message, { cause: error, inputIndex })
          : error;
      }
      // PDFKit ignores backpressure, so each page is written before the next is prepared.
      for (let chunk: unknown; Buffer.isBuffer((chunk = document.read()));) yield chunk;
      onProgress((inputIndex + 1) / inputPaths.length);
    }
    document.end();
    for await (const chunk of document) yield Buffer.from(chunk);
  }

  const file = createWriteStream(outputPath);
  await pipeline(generateBytes, file);
  return { format: 'pdf', mimeType: MIME_TYPES.pdf, sizeBytes: file.bytesWritten, notices: [...notices] };
}

async function addPage(document: PDFKit.PDFDocument, { layout, format, data }: Page): Promise<void> {
  const { page, image } = layout;
  const x = image.x * POINTS_PER_MM;
  const y = image.y * POINTS_PER_MM;
  const width = image.width * POINTS_PER_MM;
  const height = image.height * POINTS_PER_MM;
  document.addPage({ size: [page.width * POINTS_PER_MM, page.height * POINTS_PER_MM], margin: 0 });
  if (format === 'jpg') await drawJpeg(document, data, { x, y, width, height });
  else document.image(data, x, y, { width, height });
}
