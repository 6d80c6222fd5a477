/** Returns the text of the document's body, with each run of tags and whitespace as one space. */
export function extractText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}
