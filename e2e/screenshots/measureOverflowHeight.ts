/** Runs in the page. The height that the topmost screen or sheet hides in its scroll view. */
export function measureOverflowHeight(): number {
  const isTopmost = (element: Element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + width / 2, top + height / 2));
  };
  const overflowHeights = Array.from(document.querySelectorAll('div'))
    .filter((element) => getComputedStyle(element).overflowY === 'auto' && isTopmost(element))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}
