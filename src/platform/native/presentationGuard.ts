/**
 * The picker and share libraries keep one native callback, which an overlapping call overwrites.
 * The returned function resolves `cancelResult`, without calling `present`, during another call.
 */
export function createPresentationGuard() {
  let isPresenting = false;

  return async function presentExclusively<Result>(
    present: () => Promise<Result>,
    cancelResult: Result,
  ): Promise<Result> {
    if (isPresenting) {
      return cancelResult;
    }
    isPresenting = true;
    try {
      return await present();
    } finally {
      isPresenting = false;
    }
  };
}
