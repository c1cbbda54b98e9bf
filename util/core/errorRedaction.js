const IDENTIFIER_PATTERN = /^[A-Za-z]\w{0,60}$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+|\(native)\)?$/;

function isIdentifier(value) {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value);
}

/**
 * Returns an Error with only the type, code and stack frames of `error`.
 * The message is dropped because parsers and file APIs quote their input in it.
 */
export function redactError(error) {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  const summary = [error.name, error.code].filter(isIdentifier).join(' ') || 'Error';
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redacted = new Error(summary);
  redacted.stack = [`Error: ${summary}`, ...frames].join('\n');
  return redacted;
}
