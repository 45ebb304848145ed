interface Markup {
  markup: string;
}

type Content = string | number | false | undefined | Markup | readonly Content[];

function markupOf(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** Whatever is put into the template stays text, unless it came from this tag itself. */
export const html = (parts: TemplateStringsArray, ...contents: Content[]): Markup => ({
  markup: parts.map((part, place) => part + markupOf(contents[place])).join(''),
});
