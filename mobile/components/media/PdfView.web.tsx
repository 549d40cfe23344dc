import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { LoadingIndicator } from '@/components/ui/QueryView';
import { shadow, space } from '@/constants/theme';
import { loadScript } from '@/lib/utils/loadScript';
import { publicFile } from '@/lib/utils/publicFile';
import type { PdfViewProps } from './PdfView';

const CANVAS_WIDTH = 1500;

/** Metro cannot bundle pdf.js, so it loads as a module script, which sets `window.pdfjsLib`. */
async function loadLibrary(): Promise<typeof PdfJs> {
  await loadScript('pdfjs/pdf.mjs', 'module');
  return (window as unknown as { pdfjsLib: typeof PdfJs }).pdfjsLib;
}

async function loadDocument(url: string): Promise<PdfJs.PDFDocumentProxy> {
  const { getDocument, GlobalWorkerOptions } = await loadLibrary();
  GlobalWorkerOptions.workerSrc = publicFile('pdfjs/pdf.worker.mjs');
  return getDocument({
    url,
    isEvalSupported: false,
    cMapUrl: publicFile('pdfjs/cmaps/'),
    standardFontDataUrl: publicFile('pdfjs/fonts/'),
    wasmUrl: publicFile('pdfjs/wasm/'),
  }).promise;
}

async function renderPage(page: PdfJs.PDFPageProxy, canvas: HTMLCanvasElement): Promise<void> {
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  // Screen readers read a canvas's fallback content.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
}

function PdfPage({
  pdf,
  pageNumber,
  onError,
}: {
  pdf: PdfJs.PDFDocumentProxy;
  pageNumber: number;
  onError(): void;
}) {
  const canvas = useRef<HTMLCanvasElement>(null);
  // Rendering is also cancelled by an unmount, which is not an error.
  const reportError = useEffectEvent(() => canvas.current && onError());
  useEffect(() => {
    pdf
      .getPage(pageNumber)
      .then((page) => canvas.current && renderPage(page, canvas.current))
      .catch(() => reportError());
  }, [pdf, pageNumber]);
  return <canvas ref={canvas} width={210} height={297} style={{ width: '100%', ...shadow }} />;
}

export function PdfView({ uri, onError }: PdfViewProps) {
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const loading = loadDocument(uri);
    loading.then(setPdf, () => reportError());
    return () =>
      void loading.then(
        (loaded) => loaded.destroy(),
        () => {},
      );
  }, [uri]);

  if (!pdf) return <LoadingIndicator />;
  const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
  return (
    <FlatList
      tabIndex={0}
      data={pageNumbers}
      initialNumToRender={2}
      windowSize={5}
      contentContainerStyle={{ gap: space.small, padding: space.small }}
      renderItem={({ item }) => <PdfPage pdf={pdf} pageNumber={item} onError={onError} />}
    />
  );
}
