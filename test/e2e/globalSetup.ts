import { startPreviewServer, type PreviewServer } from '../../dev/browser/previewServer';

declare global {
  var previewServer: PreviewServer | undefined;
}

/** Builds and serves the preview, unless PREVIEW_URL names a server that is already running. */
export default async function startServer(): Promise<void> {
  if (process.env.PREVIEW_URL === undefined) {
    globalThis.previewServer = await startPreviewServer();
    process.env.PREVIEW_URL = globalThis.previewServer.url;
  }
}
