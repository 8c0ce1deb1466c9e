// What is checked of every screen: axe's findings, text that does not fit, and untranslated words.
import { AxeBuilder } from '@axe-core/playwright';

export async function seriousFindings(page) {
  // Loading axe takes longer than running it, so it is loaded once for each page.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`);
}

/** Does to the app's type what a phone's text size setting does. */
export function enlargeText(page, scale) {
  return page.evaluate((by) => {
    window.enlarged ??= new WeakSet();
    const rules = document.getElementById('react-native-stylesheet').sheet.cssRules;
    for (const rule of [...rules, ...document.querySelectorAll('input, textarea')]) {
      if (window.enlarged.has(rule)) continue;
      window.enlarged.add(rule);
      for (const size of ['fontSize', 'lineHeight']) {
        if (rule.style?.[size].endsWith('px'))
          rule.style[size] = `${parseFloat(rule.style[size]) * by}px`;
      }
    }
  }, scale);
}

/** Every word in view, with whether it is `broken` over two lines or runs `off` the screen. */
export function visibleWords(page) {
  return page.evaluate(() => {
    const words = [];
    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    const slides = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || slides(element.parentElement));
    while (texts.nextNode()) {
      const { currentNode: node } = texts;
      const element = node.parentElement;
      if (element.closest('[aria-hidden=true], select, textarea') || !element.checkVisibility())
        continue;
      // In a line of two scripts the Urdu is in spans, and it is the line that is cut short.
      const mayRunOn =
        getComputedStyle(element.closest(':not(span)')).textOverflow === 'ellipsis' ||
        slides(element);
      for (const { 0: word, index } of node.data.matchAll(/[^ \n\-–/]+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
        words.push({
          word,
          broken: boxes.some(({ top }) => Math.abs(top - boxes[0].top) > 8),
          off: !mayRunOn && boxes.some(({ left, right }) => left < 0 || right > window.innerWidth),
        });
      }
    }
    return words;
  });
}

/** Waits until nothing has been drawn for a moment, so that a preview or a sheet has arrived. */
export function untilStill(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        let timer;
        const observer = new MutationObserver(restart);
        function restart() {
          clearTimeout(timer);
          timer = setTimeout(() => resolve(observer.disconnect()), 250);
        }
        observer.observe(document.body, { subtree: true, childList: true, characterData: true });
        restart();
      }),
  );
}
