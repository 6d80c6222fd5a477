import { getDocument, GlobalWorkerOptions, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

const PAGE_WIDTH_PIXELS = 1000;

GlobalWorkerOptions.workerSrc = workerUrl;

export async function renderPdfPages(uri: string): Promise<HTMLCanvasElement[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  const loadingTask = getDocument({ data, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loadingTask.promise;
    const canvases: HTMLCanvasElement[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
