import { createRequire } from 'node:module';
import { palettes } from '@yawstring/tokens';
import PdfDocument from 'pdfkit';

const fontFile = createRequire(import.meta.url).resolve;

// PDF's built-in fonts stop at Western European letters. DejaVu has Latin, Greek and Cyrillic.
const FONTS = {
  text: fontFile('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: fontFile('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
  title: fontFile('@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf'),
};
const { ink, softInk, go, line, raised } = palettes.light;
const STYLES = {
  title: ['title', 26, go],
  name: ['bold', 13, ink],
  text: ['text', 8.5, ink],
  bold: ['bold', 8.5, ink],
  soft: ['text', 8, softInk],
  label: ['bold', 7, softInk],
  header: ['bold', 7, 'white'],
} as const;
const ROW_BACKGROUNDS: Partial<Record<Style, string>> = { header: go, bold: raised, soft: raised };

export const MARGIN = 36;
export const ROW_HEIGHT = 15;
export const CELL_PADDING = 4;
const BODY_TOP = 84;
const FOOT_HEIGHT = 44;
const FOOTNOTE_OFFSET = 9;
const SMALLEST_TEXT = 5.5;

export type Style = keyof typeof STYLES;

export interface Column {
  title: string;
  width: number;
  right?: boolean;
}

export interface Letterhead {
  title: string;
  holder: string;
  club: string;
  /** Who signs each page. */
  signers: string[];
  footnote: string;
}

/** A4 pages under one letterhead, each with its number and its signature lines. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;
  y = BODY_TOP;

  constructor(
    private readonly letterhead: Letterhead,
    options: Pick<PDFKit.PDFDocumentOptions, 'layout' | 'bufferPages'>,
  ) {
    this.pdf = new PdfDocument({
      size: 'A4',
      ...options,
      margins: { top: BODY_TOP, bottom: MARGIN + FOOT_HEIGHT, left: MARGIN, right: MARGIN },
      autoFirstPage: false,
      lang: 'en',
      info: { Title: `${letterhead.title}: ${letterhead.holder}`, Creator: 'Yawstring' },
    });
    for (const [name, file] of Object.entries(FONTS)) this.pdf.registerFont(name, file);
    // PDFKit also adds pages in the middle of a paragraph, so the body style is restored.
    this.pdf.on('pageAdded', () => {
      this.drawLetterhead();
      this.use('text');
      this.y = this.pdf.y = BODY_TOP;
    });
  }

  get width(): number {
    return this.pdf.page.width - 2 * MARGIN;
  }

  /** Adds a page if less than `height` points remain on this one. Returns whether it did. */
  ensureSpace(height: number): boolean {
    const isOverflowing = this.y + height > this.pdf.page.maxY();
    if (isOverflowing) this.pdf.addPage();
    return isOverflowing;
  }

  drawPageNumber(pageNumber: number, pageCount: number): void {
    const y = this.pdf.page.height - MARGIN + FOOTNOTE_OFFSET;
    this.write(`Page ${pageNumber} of ${pageCount}`, MARGIN, y, this.width, 'soft', true);
  }

  /** Centred on `y`. Text that is too wide is set smaller, then on two lines, and only then cut. */
  write(text: string, x: number, y: number, width: number, style: Style, right = false): void {
    const shown = text.replace(/\s+/g, ' ');
    if (!shown) return;
    const pdf = this.use(style);
    const size = STYLES[style][1];
    const fitting = Math.min(size, (size * width) / pdf.widthOfString(shown));
    pdf.fontSize(Math.max(fitting, SMALLEST_TEXT));
    const left = right ? x + Math.max(0, width - pdf.widthOfString(shown)) : x;
    if (fitting < SMALLEST_TEXT)
      pdf.text(shown, x, y - pdf.currentLineHeight(), {
        width,
        height: ROW_HEIGHT,
        ellipsis: true,
      });
    else pdf.text(shown, left, y, { baseline: 'middle', lineBreak: false });
  }

  drawRow(columns: Omit<Column, 'title'>[], cells: string[], style: Style = 'text'): void {
    this.ensureSpace(ROW_HEIGHT);
    const background = ROW_BACKGROUNDS[style];
    if (background) this.pdf.rect(MARGIN, this.y, this.width, ROW_HEIGHT).fill(background);
    const scale = this.width / columns.reduce((sum, { width }) => sum + width, 0);
    const middle = this.y + ROW_HEIGHT / 2;
    let x = MARGIN + CELL_PADDING;
    columns.forEach(({ width, right }, index) => {
      this.write(cells[index] ?? '', x, middle, width * scale - 2 * CELL_PADDING, style, right);
      x += width * scale;
    });
    this.rule((this.y += ROW_HEIGHT));
  }

  drawHeaderRow(columns: Column[]): void {
    this.drawRow(
      columns,
      columns.map(({ title }) => title.toUpperCase()),
      'header',
    );
  }

  paragraph(text: string): void {
    const width = this.width - 2 * CELL_PADDING;
    this.use('text').text(text.replace(/[^\S\n]/g, ' '), MARGIN + CELL_PADDING, this.y, { width });
    this.y = this.pdf.y;
  }

  rule(y: number, x = MARGIN, width = this.width, colour = line): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(colour);
  }

  private use(style: Style): PDFKit.PDFDocument {
    const [font, size, colour] = STYLES[style];
    return this.pdf.font(font).fontSize(size).fillColor(colour);
  }

  private drawLetterhead(): void {
    const { title, holder, club, signers, footnote } = this.letterhead;
    const { width } = this;
    const third = width / 3;
    this.write(title, MARGIN, MARGIN + 16, third, 'title');
    this.write(holder, MARGIN + third, MARGIN + 8, 2 * third, 'name', true);
    this.write(club, MARGIN + third, MARGIN + 24, 2 * third, 'soft', true);
    this.rule(BODY_TOP - 12, MARGIN, width, ink);

    const bottom = this.pdf.page.height - MARGIN;
    const gap = 24;
    const signatureWidth = (width + gap) / signers.length - gap;
    signers.forEach((signer, index) => {
      const x = MARGIN + index * (signatureWidth + gap);
      this.rule(bottom - 14, x, signatureWidth, ink);
      this.write(`${signer}: date and signature`, x, bottom - 7, signatureWidth, 'soft');
    });
    this.write(footnote, MARGIN, bottom + FOOTNOTE_OFFSET, width - 80, 'soft');
  }
}
