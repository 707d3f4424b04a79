import type { Schemas } from '../../shared/api';

type Share = Schemas['Share'];

const MAX_DENOMINATOR = 1_000_000_000;

function compactText(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** Reads `3`, `3F`, `3층`, `B1`, `지하1층` or `-1`. A basement is negative. */
export function parseFloor(text: string): number | null {
  const match = /^(B|-|지하|지)?([1-9]\d{0,2})(F|층)?$/.exec(compactText(text));
  return match && Number(match[2]) * (match[1] ? -1 : 1);
}

export function formatFloorInput(floor: number): string {
  return floor < 0 ? `B${-floor}` : String(floor);
}

export function parseArea(text: string): number | null {
  const area = compactText(text);
  const isValid = /^(\d+|\d{1,3}(,\d{3})+)(\.\d{1,4})?$/.test(area);
  return (isValid && Number(area.replace(/,/g, ''))) || null;
}

/** Reads `1/2`, `2분의 1`, `50%` or `0.5` as a fraction of integers, without rounding. */
export function parseShare(text: string): Share | null {
  const compact = compactText(text).replace(/^(\d+)분의(\d+)$/, '$2/$1');
  const share = parseFraction(compact) ?? parseDecimal(compact);
  const isValid =
    share !== null &&
    share.numerator > 0 &&
    share.numerator <= share.denominator &&
    share.denominator <= MAX_DENOMINATOR;
  return isValid ? share : null;
}

function parseFraction(text: string): Share | null {
  const match = /^(\d+)\/(\d+)$/.exec(text);
  return (
    match && { numerator: Number(match[1]), denominator: Number(match[2]) }
  );
}

function parseDecimal(text: string): Share | null {
  const match = /^(\d*)(?:\.(\d+))?(%)?$/.exec(text);
  if (!match) {
    return null;
  }
  const [, integerDigits, fractionDigits = '', percentSign] = match;
  return {
    numerator: Number(`${integerDigits}${fractionDigits}`),
    denominator: 10 ** (fractionDigits.length + (percentSign ? 2 : 0)),
  };
}

export function isWholeShare({ numerator, denominator }: Share): boolean {
  return numerator === denominator;
}

export function formatShare(share: Share): string {
  return isWholeShare(share)
    ? '100%'
    : `${share.numerator}/${share.denominator}`;
}
