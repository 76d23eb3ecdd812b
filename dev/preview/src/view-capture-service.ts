import { MIME_TYPES } from '@pixmill/contract/formats';

import type { ViewCaptureService } from '@/services/view-capture-service';

import type { BlobStorage } from './blob-storage';
import { drawImageToCanvas } from './image-manipulation-service';

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns a copy of `node` that needs no style sheet and no object URL, since an SVG image can load neither. */
async function cloneSelfContained(node: Node): Promise<Node> {
  if (!(node instanceof HTMLElement)) return node.cloneNode(true);
  const clone = document.createElement(node.tagName);
  const style = getComputedStyle(node);
  for (const property of Array.from(style)) clone.style.setProperty(property, style.getPropertyValue(property));
  // A computed width is rounded, so a line that fills it exactly would wrap.
  if (node.firstChild instanceof Text) Object.assign(clone.style, { width: 'auto', inlineSize: 'auto' });
  if (node instanceof HTMLImageElement) {
    clone.setAttribute('src', await readAsDataUri(await (await fetch(node.src)).blob()));
  }
  clone.append(...(await Promise.all(Array.from(node.childNodes, cloneSelfContained))));
  return clone;
}

/**
 * Has Chromium draw the view as an SVG image, laid out in device pixels as on a phone. view-shot's own web build
 * reloads the page's fonts, which would be a network request.
 */
export function createViewCaptureService(storage: BlobStorage): ViewCaptureService {
  return {
    async captureView(view, destinationPath, format) {
      if (!(view instanceof HTMLElement)) throw new Error('view is not a DOM element');
      const bounds = view.getBoundingClientRect();
      const width = Math.round(bounds.width * devicePixelRatio);
      const height = Math.round(bounds.height * devicePixelRatio);
      const root = document.createElement('div');
      root.style.zoom = String(devicePixelRatio);
      root.append(await cloneSelfContained(view));
      const content = `<foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject>`;
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
      const canvas = await drawImageToCanvas(await readAsDataUri(new Blob([svg], { type: MIME_TYPES.svg })));
      await storage.writeBlob(destinationPath, await canvas.convertToBlob({ type: MIME_TYPES[format], quality: 1 }));
    },
  };
}
