/** Text that is already HTML. Anything else that goes into a page is escaped. */
export type Markup = { markup: string };

type Part = string | number | Markup | readonly Part[] | null | false;

function render(part: Part): string {
  if (part === null || part === false) return '';
  if (typeof part !== 'object') return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'markup' in part ? part.markup : part.map(render).join('');
}

export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: strings.map((text, index) => text + render(parts[index] ?? null)).join('') };
}
