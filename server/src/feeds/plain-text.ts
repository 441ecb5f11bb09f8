import { compile } from 'html-to-text';

const convert = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [{ selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } }],
});

/** Keeps line breaks, entities and link addresses; drops markup. */
export const plainText = (html: string) => convert(html.replace(/\r\n?/g, '\n')).replaceAll('\u00a0', ' ').trim();
