import { useEffect, useEffectEvent, useRef, type UIEvent } from 'react';
import type { PdfViewProps } from '../../../src/platform/nativeViews';

export function PdfView({ uri, onPageChange, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    onPageChange(1, canvases.length);
  });

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdfPages')
      .then(({ renderPdfPages }) => renderPdfPages(uri))
      .then(
        canvases => isCurrent && showPages(canvases),
        error => isCurrent && handleError(error),
      );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>) {
    const { scrollTop, scrollHeight, clientHeight, childElementCount: pageCount } = currentTarget;
    const scrolledFraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrolledFraction * (pageCount - 1)), pageCount);
  }

  return <div ref={containerRef} className="pdf-view" onScroll={handleScroll} />;
}
