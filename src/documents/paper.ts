import { PAPER } from '../config/paper';
import { splitAtArabicDecimals } from '../domain/money';
import { directionOf, languageOf } from '../i18n/format';
import type { Wording } from '../i18n/translator';
import { ARABIC_DECIMALS_SCALE, palettes } from '../theme';
import type { PrintFonts } from '../types/device';
import { markup, type Markup } from './html';

type Contents = { company: string; title: string; facts: [label: string, value: string][]; body: Markup };

function styleSheet(fonts: PrintFonts): Markup {
  const { text, muted, primary, border, faint, tint } = palettes.light;
  const face = (weight: number, file: string) =>
    `@font-face { font-family: Plex; font-weight: ${weight}; src: url(data:font/ttf;base64,${file}); }`;
  return {
    markup: `${face(400, fonts.regular)} ${face(600, fonts.bold)}
      @page { size: A4; margin: ${PAPER.margin}pt; }
      body { margin: 0; color: ${text}; font: 10pt/1.55 Plex; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
      header { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; padding-bottom: 8pt; border-bottom: 2pt solid ${primary}; }
      header p, h1 { margin: 0; font-size: 15pt; font-weight: 600; }
      h1 { color: ${primary}; white-space: nowrap; }
      dl { display: flex; flex-wrap: wrap; gap: 6pt 28pt; margin: 12pt 0 16pt; }
      dt, footer, .note { color: ${muted}; font-size: 8.5pt; }
      dd { margin: 0; font-weight: 600; }
      table { width: 100%; margin-bottom: 14pt; border-collapse: collapse; }
      table.dense { font-size: 7pt; }
      tr { break-inside: avoid; page-break-inside: avoid; }
      th, td { padding: 0.4em 0.6em; border-bottom: 0.5pt solid ${border}; text-align: start; vertical-align: top; }
      th { background: ${faint}; font-weight: 600; }
      .name { overflow-wrap: anywhere; }
      .figure { text-align: end; }
      td.figure { white-space: nowrap; }
      small { font-size: ${ARABIC_DECIMALS_SCALE}em; }
      .heading, .group, .total, .result { font-weight: 600; }
      .heading { break-after: avoid; color: ${primary}; }
      .total td { border-top: 1pt solid ${text}; }
      .result td { background: ${tint}; font-size: 1.1em; }
      footer { margin-top: 16pt; }`,
  };
}

export function figureCell(text: string): Markup {
  const [whole = '', decimals] = splitAtArabicDecimals(text);
  return markup`<td class="figure">${whole}${decimals ? markup`<small>${decimals}</small>` : ''}</td>`;
}

/** An A4 page in the app's language, which needs nothing from outside itself. */
export function paperPage(
  { company, title, facts, body }: Contents,
  fonts: PrintFonts,
  { t, format }: Wording,
): string {
  return markup`<!doctype html>
    <html lang="${languageOf(format.locale)}" dir="${directionOf(format.locale)}">
      <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${styleSheet(fonts)}</style></head>
      <body>
        <header><p><bdi>${company}</bdi></p><h1>${title}</h1></header>
        <dl>${facts.map(([label, value]) => markup`<div><dt>${label}</dt><dd><bdi>${value}</bdi></dd></div>`)}</dl>
        ${body}
        <footer>${t('documents.source', { company })}</footer>
      </body>
    </html>`.markup;
}
