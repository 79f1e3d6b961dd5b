import escapeHtml from 'escape-html';
import { LIGHT, type Palette } from '../drawing/palette.ts';
import type { Shape } from '../drawing/shape.ts';

/** HTML that is safe as it stands. Anything else that goes into a template is text. */
export interface Markup {
  safe: string;
}

type Content = Markup | string | number | false | undefined | Content[];

function write(content: Content): string {
  if (content === false || content === undefined) return '';
  if (Array.isArray(content)) return content.map(write).join('');
  return typeof content === 'object' ? content.safe : escapeHtml(String(content));
}

export const markup = (literals: TemplateStringsArray, ...values: Content[]): Markup => ({
  safe: literals.reduce((done, literal, index) => done + write(values[index - 1]) + literal),
});

/** The page's colours are CSS variables, so that its charts follow the reader's theme. */
export const PAGE_PALETTE = Object.fromEntries(
  Object.keys(LIGHT).map((name) => [name, `var(--${name})`]),
) as Palette;

function shape({ tag, text, testID, ...attributes }: Shape): Markup {
  const written = Object.entries(attributes).map(
    ([name, value]) =>
      markup` ${name.replace(/[A-Z]/g, (upper) => `-${upper.toLowerCase()}`)}="${value}"`,
  );
  return markup`<${tag}${written}>${text}</${tag}>`;
}

/** Without a label it is decoration. */
export const svg = (shapes: Shape[], size: { width: number; height: number }, label?: string) =>
  markup`<svg viewBox="0 0 ${size.width} ${size.height}" ${label ? markup`role="img" aria-label="${label}"` : markup`aria-hidden="true"`}>${shapes.map(shape)}</svg>`;
