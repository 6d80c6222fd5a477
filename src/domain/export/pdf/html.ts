type HtmlValue = HtmlFragment | string | number | null | false | HtmlValue[];

/** Trusted markup. The class is exported only as a type, so only `html` creates an instance. */
class HtmlFragment {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { HtmlFragment, HtmlValue };

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) {
    return '';
  }
  if (value instanceof HtmlFragment) {
    return value.toString();
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/**
 * A template tag that escapes each value for element content or a quoted attribute. A nested
 * fragment is inserted unchanged, an array is concatenated, and `null` and `false` yield nothing.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): HtmlFragment {
  const segments = literals.map(
    (literal, index) => literal + serializeValue(values[index] ?? null),
  );
  return new HtmlFragment(segments.join(''));
}
