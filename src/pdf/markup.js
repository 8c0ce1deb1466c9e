// HTML in which every value is text, unless it was itself made here.
import escaped from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return value || value === 0 ? escaped(value) : '';
}

/** A template tag. Lists are joined, and null, undefined and false leave nothing. */
export function markup(literals, ...values) {
  return new Markup(literals.map((literal, index) => literal + sourceOf(values[index])).join(''));
}
