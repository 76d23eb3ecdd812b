// Runs in the page as a plain script: tsx adds helper calls to TypeScript functions, which the page does not define.
window.findLayoutProblems = () => {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'menuitem', 'slider'];
  const CONTROL_SELECTOR = [...CONTROL_ROLES.map((role) => `[role=${role}]`), 'button, input, select, textarea'].join();

  const describeElement = (element) =>
    JSON.stringify((element.ariaLabel || element.textContent || element.tagName).slice(0, 50));
  const hasOwnText = (element) => [...element.childNodes].some((node) => node.nodeType === 3 && node.data.trim());
  const listAncestors = (element) =>
    element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];

  /** Returns false for an element that is scrolled away or lies under a sheet or a bar. */
  function isOnTop(element) {
    const { left, top, width, height } = element.getBoundingClientRect();
    const topElement = document.elementFromPoint(left + width / 2, top + height / 2);
    return topElement !== null && (element.contains(topElement) || topElement.contains(element));
  }

  function measureText(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  }

  function findTruncation(element) {
    const style = getComputedStyle(element);
    const isTooWide = element.scrollWidth > element.clientWidth + TOLERANCE;
    const isClamped = style.webkitLineClamp !== 'none' && element.scrollHeight > element.clientHeight * 1.2;
    if (style.display === 'inline' || !(isTooWide || isClamped)) return [];
    const isEllipsized = style.textOverflow === 'ellipsis' || isClamped;
    return [{ rule: isEllipsized ? 'truncated-text' : 'clipped-text', detail: describeElement(element) }];
  }

  /** Finds text that leaves a clipping or filled ancestor along an axis that does not scroll. */
  function findOverflow(element) {
    const box = element.getBoundingClientRect();
    let canScrollX = false;
    let canScrollY = false;
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      canScrollX ||= /auto|scroll/.test(style.overflowX);
      canScrollY ||= /auto|scroll/.test(style.overflowY);
      const isBoundary = style.overflowX !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (!isBoundary || style.display === 'contents') continue;
      const bounds = ancestor.getBoundingClientRect();
      const overflowX = Math.max(bounds.left - box.left, box.right - bounds.right);
      const overflowY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      // Text that is wholly outside belongs to a closed drawer or sheet.
      if (overflowX >= box.width || overflowY >= box.height) return [];
      if ((!canScrollX && overflowX > TOLERANCE) || (!canScrollY && overflowY > TOLERANCE)) {
        return [{ rule: 'overflow', detail: describeElement(element) }];
      }
    }
    return [];
  }

  /** Finds a word that is wider than its line and is therefore split. */
  function findSplitWord(element) {
    const range = document.createRange();
    for (const node of [...element.childNodes].filter((child) => child.nodeType === 3)) {
      for (const word of node.data.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,24}/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lineTops = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
        if (lineTops.size > 1) return [{ rule: 'split-word', detail: JSON.stringify(word[0]) }];
      }
    }
    return [];
  }

  function findSmallTarget(control) {
    const { width, height } = control.getBoundingClientRect();
    const isNested = control.parentElement.closest(CONTROL_SELECTOR) !== null;
    if (isNested || Math.min(width, height) >= MIN_TARGET_SIZE - 0.5 || !isOnTop(control)) return [];
    return [{ rule: 'small-target', detail: `${describeElement(control)} ${Math.round(width)}x${Math.round(height)}` }];
  }

  const elements = [...document.querySelectorAll('#root *:not([aria-hidden=true] *)')].filter(
    (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('svg, select'),
  );
  const texts = elements.filter((element) => hasOwnText(element) && measureText(element).width > 0);
  return [
    ...texts.flatMap((text) => [...findTruncation(text), ...findOverflow(text), ...findSplitWord(text)]),
    ...elements.filter((element) => element.matches(CONTROL_SELECTOR)).flatMap(findSmallTarget),
  ];
};
