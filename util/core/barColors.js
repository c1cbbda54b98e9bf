/** Derives bar backgrounds from an event color, with WCAG AA contrast under their text. */

const MIN_CONTRAST = 4.5;
const MIX_STEP = 0.02;

function parseChannels(hex) {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
}

function mixColors(foreground, background, opacity) {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getLuminance(hex) {
  const [red, green, blue] = parseChannels(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(hexA, hexB) {
  const luminances = [getLuminance(hexA), getLuminance(hexB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Lowers `maxOpacity` until `textColor` is readable on `hex` mixed over `baseColor`. */
function createReadableMix(hex, { baseColor, textColor, maxOpacity }) {
  let opacity = maxOpacity;
  while (getContrastRatio(mixColors(hex, baseColor, opacity), textColor) < MIN_CONTRAST) {
    opacity -= MIX_STEP;
  }
  return { backgroundColor: mixColors(hex, baseColor, opacity), color: textColor };
}

/** Returns the `backgroundColor` and text `color` of a tinted bar and of a solid bar. */
export function getBarColors(hex, { paper, ink, onSolid, tintOpacity }) {
  return {
    tinted: createReadableMix(hex, { baseColor: paper, textColor: ink, maxOpacity: tintOpacity }),
    solid: createReadableMix(hex, { baseColor: '#000000', textColor: onSolid, maxOpacity: 0.86 }),
  };
}
