import type { PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';

export function WindowOverlay({ children }: PropsWithChildren) {
  return createPortal(<div className="window-overlay">{children}</div>, document.body);
}
