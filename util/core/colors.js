import { parseDay } from './days';
import { createModifiedException } from './overrides';

export const MAX_COLOR_COUNT = 12;

export const SWATCHES = [
  { name: 'Green', hex: '#2E8B6A' },
  { name: 'Blue', hex: '#3A6FD8' },
  { name: 'Amber', hex: '#C98116' },
  { name: 'Violet', hex: '#8B5CC7' },
  { name: 'Pink', hex: '#DB5C9A' },
  { name: 'Cyan', hex: '#169BB8' },
  { name: 'Orange', hex: '#E5602B' },
  { name: 'Lime', hex: '#6F9E1F' },
  { name: 'Crimson', hex: '#CB2F4B' },
  { name: 'Brown', hex: '#92644A' },
  { name: 'Magenta', hex: '#B238B0' },
  { name: 'Slate', hex: '#6F7D8C' },
];

// The ids are fixed so that a first launch needs no write.
export const DEFAULT_COLORS = [
  { id: '6f1d2c1e-5b0a-4c57-9a41-0d6a3f0b7e01', name: 'Personal', hex: '#2E8B6A', sortOrder: 0 },
  { id: '6f1d2c1e-5b0a-4c57-9a41-0d6a3f0b7e02', name: 'Work', hex: '#3A6FD8', sortOrder: 1 },
];

/** Falls back to the first color if the record for `colorId` is unreadable. */
export function findColor(colors, colorId) {
  return colors.find(({ id }) => id === colorId) ?? colors[0];
}

export function findUnusedHex(colors) {
  const swatch = SWATCHES.find(({ hex }) => !colors.some((color) => color.hex === hex));
  return (swatch ?? SWATCHES[0]).hex;
}

export function usesColor(event, colorId) {
  return (
    event.colorId === colorId ||
    event.exceptions.some(({ override }) => override?.colorId === colorId)
  );
}

/** Replaces the color in `event` and its overrides, and drops overrides that no longer differ. */
export function replaceEventColor(event, { colorId, replacementId, now }) {
  const mapColorId = (id) => (id === colorId ? replacementId : id);
  const series = {
    ...event,
    colorId: mapColorId(event.colorId),
    updatedAt: new Date(now).toISOString(),
  };
  const exceptions = event.exceptions.map((exception) => {
    const { originalStart, override } = exception;
    if (!override?.colorId) return exception;
    const fields = { ...override, colorId: mapColorId(override.colorId) };
    return createModifiedException(series, parseDay(originalStart), fields);
  });
  return { ...series, exceptions: exceptions.filter(Boolean) };
}
