import { setImmediate } from 'node:timers/promises';
import { createTestServices } from '../helpers/createTestServices';
import type { Model } from './model';

/** The stand-ins resolve without timers, so background tasks finish before the next macrotask. */
export const waitForBackgroundTasks = () => setImmediate();

/** The real services of one install, across relaunches. */
export async function createSession({ today, isUnlocked }: Model) {
  let stopBackgroundTasks = () => {};

  const session = {
    services: await createTestServices({ today, isUnlocked }),
    backupBytes: new Uint8Array(),

    /** Terminates the process and opens the database in a new one. */
    async restartProcess(): Promise<void> {
      stopBackgroundTasks();
      session.services = await session.services.relaunch();
    },

    async runLaunchTasks(): Promise<void> {
      stopBackgroundTasks = session.services.lifecycleService.startBackgroundTasks();
      await waitForBackgroundTasks();
    },

    async relaunch(): Promise<void> {
      await session.restartProcess();
      await session.runLaunchTasks();
    },
  };

  await session.runLaunchTasks();
  return session;
}

export type Session = Awaited<ReturnType<typeof createSession>>;
