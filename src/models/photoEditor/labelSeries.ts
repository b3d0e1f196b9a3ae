/** A larger jump between two labels is a move to another row or column, not a step. */
const MAX_STEP = 2;

const NUMBERED_LABEL = /^(.*?)(\d{1,9})(\D*)$/;
/** A two-pole breaker, such as `5/7`. */
const DOUBLE_LABEL = /^(\D*)(\d{1,3})\s*[/+&,–-]\s*(\d{1,3})$/;
/** A lone final letter, as in `Valve A`. */
const LETTERED_LABEL = /^(|.*[\s\-–.])([A-Ya-y])$/;

interface NumberedLabel {
  prefix: string;
  digits: string;
  suffix: string;
  /** The step between the label's own two numbers, if it has two. */
  innerStep?: number;
}

function parseLabel(label: string): NumberedLabel | null {
  const double = DOUBLE_LABEL.exec(label);
  if (double) {
    const [, prefix = '', firstDigits, digits = ''] = double;
    if (Number(digits) - Number(firstDigits) === MAX_STEP) {
      return {prefix, digits, suffix: '', innerStep: MAX_STEP};
    }
  }
  const [, prefix = '', digits, suffix = ''] = NUMBERED_LABEL.exec(label) ?? [];
  return digits === undefined ? null : {prefix, digits, suffix};
}

/** Lists the steps between consecutive labels with `prefix`. The jump in 21, 23, 2 is not one. */
function listSteps(labels: readonly string[], prefix: string): number[] {
  const series = labels
    .flatMap(label => parseLabel(label) ?? [])
    .filter(label => label.prefix === prefix);
  return series
    .map(
      ({digits, innerStep}, index) =>
        innerStep ??
        Number(digits) - Number(series[index - 1]?.digits ?? digits),
    )
    .filter(step => step !== 0 && Math.abs(step) <= MAX_STEP);
}

/** Prefers the latest step that occurred twice running, so that one skipped slot changes nothing. */
function findStep(labels: readonly string[], prefix: string): number {
  const steps = listSteps(labels, prefix);
  const repeatedSteps = steps.filter(
    (step, index) => step === steps[index - 1],
  );
  return repeatedSteps.at(-1) ?? steps.at(-1) ?? 1;
}

function incrementLetter(letter: string): string {
  return String.fromCharCode(letter.charCodeAt(0) + 1);
}

/** Suggests the label that follows `labels` (oldest first), or '' if they do not count. */
export function suggestNextLabel(labels: readonly string[]): string {
  const lastLabel = labels.at(-1) ?? '';
  const parsed = parseLabel(lastLabel);
  if (!parsed) {
    const [, prefix, letter] = LETTERED_LABEL.exec(lastLabel) ?? [];
    return letter === undefined ? '' : prefix + incrementLetter(letter);
  }
  const {prefix, digits, suffix} = parsed;
  // The halves of a tandem breaker share a number: 7A, 7B, then 8.
  if (/^a$/i.test(suffix)) {
    return prefix + digits + incrementLetter(suffix);
  }
  const nextNumber = Number(digits) + findStep(labels, prefix);
  if (nextNumber < 1) {
    return '';
  }
  const width = digits.startsWith('0') ? digits.length : 0;
  const nextSuffix = /^b$/i.test(suffix) ? '' : suffix;
  return prefix + String(nextNumber).padStart(width, '0') + nextSuffix;
}
