import { spawn } from 'node:child_process';
import { LAUNCH_TIMEOUT_MS } from '../../dev/browser/previewPage';
import { PROJECT_DIRECTORY, waitForServerUrl } from '../../dev/browser/previewServer';
import { openApp } from './openApp';

const DESKTOP_VIEWPORT = { width: 1280, height: 720 };

let server;
let serverUrl;

beforeAll(async () => {
  // `--force` discards Vite's dependency cache. `detached` puts npm and Vite in one process group.
  server = spawn('npm', ['run', 'dev', '--', '--port', '0', '--force'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'development', NO_COLOR: '1' },
    stdio: ['pipe', 'pipe', 'inherit'],
    detached: true,
  });
  serverUrl = await waitForServerUrl(server);
});

afterAll(() => {
  if (server.exitCode === null) {
    process.kill(-server.pid);
  }
});

test('npm run dev serves the framed preview and its panel from a cold cache', async () => {
  const { page } = await openApp({ viewport: DESKTOP_VIEWPORT }, serverUrl);
  page.setDefaultTimeout(LAUNCH_TIMEOUT_MS);
  const phone = page.frameLocator('iframe');
  const panel = page.getByRole('complementary');
  await phone.getByText('Add your first appliance').waitFor();

  await panel.getByRole('button', { name: 'Sample' }).click();
  await panel.getByRole('button', { name: /^Replace water filter/ }).click();
  await phone.getByRole('heading', { name: 'Fridge' }).waitFor();

  // The viewer imports pdf.js lazily, and Vite reloads the page when it finds a dependency late.
  await phone.getByRole('tab', { name: 'Files' }).click();
  await phone.getByRole('button', { name: /^Owner’s manual/ }).click();
  await phone.getByText('Page 1 of 4').waitFor();

  expect(await page.evaluate('performance.getEntriesByType("navigation")[0].type')).toBe(
    'navigate',
  );
}, 360_000);
