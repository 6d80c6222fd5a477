import type { TestAdapters } from './createTestAdapters';

function createSuspension() {
  let resume = () => {};
  const resumption = new Promise<void>(resolve => (resume = resolve));
  return { resumption, resume };
}

/** Suspends the next call of `adapter[methodName]` until the returned function is called. */
export function suspendNextCall(adapter, methodName: string): () => void {
  const { resumption, resume } = createSuspension();
  const originalMethod = adapter[methodName];
  jest.spyOn(adapter, methodName).mockImplementationOnce(async (...callArguments) => {
    await resumption;
    return Reflect.apply(originalMethod, adapter, callArguments);
  });
  return resume;
}

/** Suspends the commits of later connections until the returned function is called. */
export function suspendCommits({ sqlite }: TestAdapters): () => void {
  const { resumption, resume } = createSuspension();
  const { openConnection } = sqlite;
  jest.spyOn(sqlite, 'openConnection').mockImplementation(async () => {
    const connection = await openConnection();
    const executeBatch = commands => resumption.then(() => connection.executeBatch(commands));
    return { ...connection, executeBatch };
  });
  return resume;
}
