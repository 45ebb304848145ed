/**
 * Runs in the page, and so uses nothing outside itself. It lists the text that does not fit where
 * it stands, in the topmost sheet or else the screen. On a zoomed page a long word may have
 * to break, and words outside a control may end in an ellipsis.
 */
export function misfits({ typed, isZoomed }: { typed: string[]; isZoomed: boolean }) {
  const SLACK = 1;
  const INDIAN = /[\u0900-\u0dff]/;
  const pen = (window.pen ??= document.createElement('canvas').getContext('2d'));
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });

  /** A browser lets ink spill from its line, but a phone clips it there. */
  function spillsFromLine(text, { fontWeight, fontSize, fontFamily, lineHeight }) {
    pen.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    const ink = pen.measureText(text);
    const middle = (ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent) / 2;
    const reach = Math.max(
      ink.actualBoundingBoxAscent - middle,
      ink.actualBoundingBoxDescent + middle,
    );
    return reach > parseFloat(lineHeight) / 2 + SLACK;
  }

  const wordsIn = (node) =>
    [...node.data.matchAll(/[^\s\-–/]+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()];
    });

  /** Each way is followed outwards until something scrolls that way. */
  function leavesItsBox(element, { left, right }) {
    const { top, bottom } = element.getBoundingClientRect();
    let [across, down] = [true, true];
    for (let outer = element; outer && (across || down); outer = outer.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(outer);
      const box = outer.getBoundingClientRect();
      across &&= !/auto|scroll/.test(overflowX);
      down &&= !/auto|scroll/.test(overflowY);
      if (display === 'contents' || box.width === 0 || box.height === 0) continue;
      const holds = overflowX === 'hidden' || outer === element;
      if (across && holds && (left < box.left - SLACK || right > box.right + SLACK)) return true;
      if (down && overflowY === 'hidden' && (top < box.top - SLACK || bottom > box.bottom + SLACK))
        return true;
    }
    return false;
  }

  /** A toast floats over the rest on purpose, as what is pinned does over what scrolls. */
  const scrollerOf = (element) =>
    !element ||
    element.matches('[data-testid=toast]') ||
    /auto|scroll/.test(getComputedStyle(element).overflow)
      ? element
      : scrollerOf(element.parentElement);

  /** By the middles of their lines, since a face's own box may be taller than its line. */
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.abs(a.top + a.bottom - b.top - b.bottom) < Math.min(a.height, b.height);

  const layer = [...document.querySelectorAll('main, [aria-modal]')].findLast(isShown);
  const nodes = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  const [found, placed] = [[], []];
  while (nodes.nextNode()) {
    const { data: text, parentElement: element } = nodes.currentNode;
    const words = isShown(element) ? wordsIn(nodes.currentNode) : [];
    const boxes = words.flat();
    if (boxes.length === 0 || element.closest('svg')) continue;
    const style = getComputedStyle(element);
    const note = (fault) => found.push(`${fault}: ${text}`);
    if (INDIAN.test(text) && spillsFromLine(text, style)) note('clipped sign');
    if (INDIAN.test(text) && parseFloat(style.letterSpacing) > 0) note('spaced conjuncts');

    // Decoration may run off its panel.
    if (element.closest('[aria-hidden=true]')) continue;

    const isShortened =
      style.textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth + SLACK ||
        element.scrollHeight > element.clientHeight + parseFloat(style.fontSize));
    if (isShortened) {
      const mayBe =
        typed.some((name) => text.includes(name)) ||
        (isZoomed && !element.closest('[data-touchable]'));
      if (INDIAN.test(text) && !mayBe) note('cut short');
      continue;
    }
    const left = Math.min(...boxes.map((box) => box.left));
    const right = Math.max(...boxes.map((box) => box.right));
    if (leavesItsBox(element, { left, right })) note('overflows');
    if (!isZoomed && words.some(([first, ...rest]) => rest.some(({ top }) => top > first.top)))
      note('broken word');
    const scroller = scrollerOf(element);
    const neighbours = placed.filter((other) => other.scroller === scroller);
    if (neighbours.some((other) => other.boxes.some((a) => boxes.some((b) => overlap(a, b)))))
      note('overlaps');
    placed.push({ scroller, boxes });
  }
  return found;
}
