import { createRoot } from 'react-dom/client';
import './preview/base.css';
import { isInsideFrame } from './preview/location';

const MIN_FRAMED_WINDOW_SIZE = 600;

/** A large window shows the phone frame, whose iframe loads this entry point again for the app. */
async function renderPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  const isPhoneSized = Math.min(window.innerWidth, window.innerHeight) < MIN_FRAMED_WINDOW_SIZE;
  try {
    if (isInsideFrame || isPhoneSized) {
      const { launchApp } = await import('./preview/launchApp');
      await launchApp(root);
    } else {
      const { FramedPreview } = await import('./preview/frame/FramedPreview');
      root.render(<FramedPreview />);
    }
  } catch (error) {
    root.render(<pre className="launch-error">The preview failed to start. {String(error)}</pre>);
    throw error;
  }
}

renderPreview();
