import { createFakeViews } from '../fakes/views';
import { createHeadlessAdapters, type TestOptions } from './createHeadlessAdapters';

export type { TestOptions };

export async function createTestAdapters(options?: TestOptions) {
  const adapters = await createHeadlessAdapters(options);
  return { ...adapters, views: createFakeViews(adapters.disk) };
}

export type TestAdapters = Awaited<ReturnType<typeof createTestAdapters>>;
