/** The text of a report's body, with entities left as they are and white space collapsed. */
export function extractHtmlText(html = ''): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
