import { useEffect, useRef, useState } from 'react';
import { FRAME_ID, readSettings, writeParameters } from '../location';
import type { PreviewParameters } from '../settings';
import './frame.css';
import { Panel } from './Panel';

const POLL_INTERVAL_MS = 500;

/** The iframe confines the app's modals and window dimensions to the phone's screen. */
export function FramedPreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(readSettings);
  const controls = frameRef.current?.contentWindow?.previewControls;

  // Each poll renders again, which also picks up the app's controls and notifications.
  useEffect(() => {
    const intervalId = setInterval(() => setSettings(readSettings()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function relaunchApp(parameters: PreviewParameters) {
    writeParameters(parameters);
    setSettings(readSettings());
    frameRef.current?.contentWindow?.location.reload();
  }

  function changeSettings(changes: PreviewParameters) {
    controls?.updateSettings(changes);
    setSettings(readSettings());
  }

  return (
    <main className="framed-preview">
      <iframe ref={frameRef} id={FRAME_ID} title="Nameplate" src="/" />
      <Panel
        settings={settings}
        controls={controls}
        onChange={changeSettings}
        onRelaunch={relaunchApp}
      />
    </main>
  );
}
