/** Markup that only the `html` tag creates, so that a plain string can never pass for it. */
class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;

/** Null and false render as nothing, for conditional content. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  const parts = literals.map(
    (literal, index) => literal + serializeContent(contents[index] ?? null),
  );
  return new Markup(parts.join(''));
}

function serializeContent(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (content instanceof Markup) return content.source;
  if (typeof content === 'object') return content.map(serializeContent).join('');
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
