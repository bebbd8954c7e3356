import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  type UIEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { PdfRenderer, PdfViewProps } from '../../../src/platform';
import type { MemoryPlaintextCache } from '../../standIns/plaintextCache';

/** In pixels. The native renderer's default limit. */
const PAGE_WIDTH = 2048;
const ZOOM_FACTOR = 2.5;

/** Loaded on demand, because it is larger than the app. */
async function importPdfJs() {
  const pdfJs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const worker = await import('pdfjs-dist/legacy/build/pdf.worker.min.mjs?url');
  pdfJs.GlobalWorkerOptions.workerSrc = worker.default;
  return pdfJs;
}

interface PdfPageProps {
  readonly pdf: PDFDocumentProxy;
  readonly pageNumber: number;
  readonly onError: () => void;
}

/** Draws its page when that first becomes visible. */
function PdfPage({ pdf, pageNumber, onError }: PdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) {
      return undefined;
    }
    const drawPage = async () => {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({
        scale: PAGE_WIDTH / page.getViewport({ scale: 1 }).width,
      });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
    };
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        drawPage().catch(() => canvas.isConnected && reportError());
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);
  return <canvas ref={canvasRef} width={210} height={297} />;
}

/** Draws with pdf.js. A double click stands in for the pinch. */
export function createPdfRenderer(cache: MemoryPlaintextCache): PdfRenderer {
  function PdfView({ path, onPageChange, onError }: PdfViewProps) {
    const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
    const [isZoomed, setIsZoomed] = useState(false);
    const reportError = useEffectEvent(onError);
    const showPdf = useEffectEvent((loadedPdf: PDFDocumentProxy) => {
      setPdf(loadedPdf);
      onPageChange(0, loadedPdf.numPages);
    });

    useEffect(() => {
      let isCurrent = true;
      const loading = importPdfJs().then(({ getDocument }) =>
        getDocument({ data: cache.readFile(path).slice(), verbosity: 0 }),
      );
      loading
        .then(task => task.promise)
        .then(
          loadedPdf => isCurrent && showPdf(loadedPdf),
          () => isCurrent && reportError(),
        );
      return () => {
        isCurrent = false;
        loading.then(
          task => task.destroy(),
          () => {},
        );
      };
    }, [path]);

    if (!pdf) {
      return null;
    }
    const reportPage = ({ currentTarget }: UIEvent<HTMLElement>) => {
      const { scrollTop, scrollHeight, clientHeight } = currentTarget;
      const fraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
      onPageChange(Math.round(fraction * (pdf.numPages - 1)), pdf.numPages);
    };
    return (
      <div
        className="pdf-view"
        tabIndex={0}
        onScroll={reportPage}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
      >
        <div style={{ width: `${(isZoomed ? ZOOM_FACTOR : 1) * 100}%` }}>
          {Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfPage
              key={index}
              pdf={pdf}
              pageNumber={index + 1}
              onError={onError}
            />
          ))}
        </div>
      </div>
    );
  }
  return { PdfView };
}
