const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Marks text as HTML that is safe as it is. */
export const trusted = (text) => new Markup(text);

const textOf = (value) => {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(textOf).join('');
  return String(value || '').replace(/[&<>"']/g, (character) => ESCAPES[character]);
};

/** A template in which every value is text, unless it is markup itself. A falsy value gives nothing. */
export const markup = (parts, ...values) => trusted(String.raw({ raw: parts }, ...values.map(textOf)));
