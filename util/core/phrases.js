export function formatNumber(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Examples: '1 event', '1,200 events'. */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Example: 'Monday, Wednesday and Friday'. */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the truthy `parts`. */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}
