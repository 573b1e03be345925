const GAP = 8;

interface Span {
  y: number;
  height: number;
}

/**
 * Where a lifted message and its menu go between `top` and `bottom`. The menu is under the message if it fits there, and else above it.
 * If it fits on neither side the message moves, and one that is too tall is cut short.
 */
export function layOutMenu(message: Span, menuHeight: number, top: number, bottom: number) {
  const height = Math.max(0, Math.min(message.height, bottom - top - menuHeight - GAP));
  const visibleY = Math.max(top, Math.min(message.y, bottom - height));
  const lowestY = bottom - menuHeight - GAP - height;
  const aboveY = visibleY - GAP - menuHeight;
  if (visibleY > lowestY && aboveY >= top) return { messageY: visibleY, height, menuY: aboveY };
  const messageY = Math.min(visibleY, lowestY);
  return { messageY, height, menuY: messageY + height + GAP };
}
