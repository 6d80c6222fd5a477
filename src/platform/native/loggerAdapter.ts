import type { Logger } from '../logger';

export function createLoggerAdapter(): Logger {
  return { logError: (message, error) => console.error(message, error) };
}
