/**
 * Describes each clipped, overflowing or broken text, and each control under `minTargetSize`.
 * It runs in the page, so it cannot use imports or module variables.
 */
export function findLayoutDefects(minTargetSize: number): string[] {
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'input, button, a, [role=button], [role=link], [role=switch], [role=radio], [role=checkbox]';
  // Scripts that wrap at spaces only. An address, or a longer run of letters, may break anywhere.
  const WORD_PATTERN =
    /(?<=^|\s)[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Hebrew}\p{sc=Arabic}]{2,20}(?=[.,]?(\s|$))/gu;

  function getTextRects(node: Node, start = 0, end = node.textContent.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function findTextDefect(node: Node): string | undefined {
    const isTruncated =
      node.parentElement.scrollHeight > node.parentElement.clientHeight + TOLERANCE;
    if (isTruncated && getComputedStyle(node.parentElement).overflowY !== 'visible')
      return 'truncated';

    // The spaces at which lines wrap may hang outside the box, so each word is measured.
    const rects = [...node.textContent.matchAll(/\S+/g)].flatMap(({ index, 0: word }) =>
      getTextRects(node, index, index + word.length),
    );
    let isScrollable = false;
    for (let ancestor = node.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowY, display, position } = getComputedStyle(ancestor);
      if (display === 'contents') continue;
      const box = ancestor.getBoundingClientRect();
      if (
        rects.some(
          ({ left, right }) => left < box.left - TOLERANCE || right > box.right + TOLERANCE,
        )
      ) {
        return 'overflows horizontally';
      }
      isScrollable ||= overflowY === 'auto' || overflowY === 'scroll';
      const isOutside = rects.some(
        ({ top, height }) => top + height / 2 < box.top || top + height / 2 > box.bottom,
      );
      if (isOutside && !isScrollable) return 'overflows vertically';
      if (position === 'fixed') break;
    }

    for (const { index, 0: word } of node.textContent.matchAll(WORD_PATTERN)) {
      const lineTops = getTextRects(node, index, index + word.length).map(({ top }) => top);
      if (new Set(lineTops).size > 1) return `breaks inside "${word}"`;
    }
  }

  const defects: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const defect = node.parentElement.checkVisibility() && findTextDefect(node);
    if (defect) defects.push(`Text "${node.textContent}" ${defect}`);
  }
  for (const control of document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)) {
    const { offsetWidth, offsetHeight, ariaLabel, textContent } = control;
    if (control.checkVisibility() && Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      defects.push(`Control "${ariaLabel ?? textContent}" is ${offsetWidth}x${offsetHeight}`);
    }
  }
  return defects;
}
