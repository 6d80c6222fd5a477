import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// Vite is an ES module, which Jest cannot load, so it runs in a child process.
const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/vite/bin/vite.js');
const VITE_OPTIONS = {
  cwd: PROJECT_DIRECTORY,
  env: { ...process.env, NODE_ENV: 'production', NO_COLOR: '1' },
};

export interface PreviewServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Resolves with the URL that Vite prints once it is listening. */
export function waitForServerUrl(server: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    server.on('exit', exitCode => reject(new Error(`Vite exited with code ${exitCode}`)));
    server.stdout?.on('data', chunk => {
      const match = /http:\/\/localhost:\d+/.exec(String(chunk));
      if (match !== null) {
        resolve(match[0]);
      }
    });
  });
}

/** Builds the production preview into a directory of its own, and serves it on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const buildDirectory = path.join(PROJECT_DIRECTORY, 'build');
  await mkdir(buildDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(buildDirectory, 'preview-'));
  const deleteOutput = () => rm(outputDirectory, { recursive: true });
  const commonArguments = ['--config', 'dev/vite.config.mts', '--outDir', outputDirectory];

  try {
    await promisify(execFile)(
      process.execPath,
      [VITE_PATH, 'build', ...commonArguments],
      VITE_OPTIONS,
    );
    const server = spawn(
      process.execPath,
      [VITE_PATH, 'preview', ...commonArguments, '--port', '0'],
      {
        ...VITE_OPTIONS,
        stdio: ['pipe', 'pipe', 'inherit'],
      },
    );
    const url = await waitForServerUrl(server);

    return {
      url,
      async stopServer() {
        server.kill();
        await deleteOutput();
      },
    };
  } catch (error) {
    await deleteOutput();
    throw error;
  }
}
