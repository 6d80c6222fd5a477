export function createFakeClipboard() {
  const copiedTexts: string[] = [];

  return {
    copiedTexts,

    copyText(text: string): void {
      copiedTexts.push(text);
    },
  };
}
