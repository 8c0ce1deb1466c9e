// Catches the links that the app opens and the documents that it prints, so that neither leaves
// the test, and prints a caught document to a real PDF.
import { execFileSync } from 'node:child_process';
import { expect, test as appTest } from './app.js';

function catchOutgoing() {
  window.caught = { links: [], pdfs: [] };
  window.open = (link) => {
    window.caught.links.push(link);
    return {};
  };
  window.print = () => window.top.caught.pdfs.push(window.frameElement.srcdoc);
}

async function printedPages(context, html) {
  const tab = await context.newPage();
  await tab.setContent(html);
  const input = await tab.pdf({ preferCSSPageSize: true });
  await tab.close();
  const read = (tool, ...args) => execFileSync(tool, args, { input, encoding: 'utf8' });
  const pages = read('pdftotext', '-layout', '-', '-')
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\p{Cf}/gu, '').replace(/\s+/g, ' '));
  return { pages, text: pages.join(' '), fonts: read('pdffonts', '-') };
}

/** Adds `outbox`, whose `nextMessage` and `nextPdf` wait for what the app hands over next. */
export const test = appTest.extend({
  async outbox({ page, context }, run) {
    await page.addInitScript(catchOutgoing);
    const waiting = (pile) => page.evaluate((name) => window.caught[name].length, pile);
    async function takeFrom(pile) {
      await expect.poll(() => waiting(pile)).toBe(1);
      return page.evaluate((name) => window.caught[name].pop(), pile);
    }
    await run({
      waiting,
      nextPdf: async () => printedPages(context, await takeFrom('pdfs')),
      async nextMessage() {
        const link = await takeFrom('links');
        return { to: link.split('?')[0], text: [...new URL(link).searchParams.values()].join() };
      },
    });
  },
});
