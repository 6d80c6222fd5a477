/**
 * Returns a version 4 UUID. Hermes has no `crypto`; its `Math.random` has a 64-bit system seed,
 * which is sufficient for record ids.
 */
export function createId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digit =
      placeholder === 'x' ? Math.floor(Math.random() * 16) : 8 + Math.floor(Math.random() * 4);
    return digit.toString(16);
  });
}
