import type { BrowserContext } from 'playwright-core';
import { APP_LOG_PREFIX } from '../preview/controls';

function isRemoteUrl({ protocol, hostname }: URL): boolean {
  return (
    !['blob:', 'data:'].includes(protocol) &&
    !['localhost', '127.0.0.1', '[::1]'].includes(hostname)
  );
}

/**
 * Returns a live list of console errors and warnings, uncaught errors and requests that would
 * leave localhost. Those requests are blocked.
 */
export async function monitorProblems(
  context: BrowserContext,
  allowsLoggedErrors: boolean,
): Promise<string[]> {
  const problems: string[] = [];

  context.on('console', message => {
    const isAllowed = allowsLoggedErrors && message.text().startsWith(APP_LOG_PREFIX);
    if (['error', 'warning'].includes(message.type()) && !isAllowed) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', webError => problems.push(`Uncaught error: ${webError.error().stack}`));
  await context.route(isRemoteUrl, route => {
    problems.push(`Remote request: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}
