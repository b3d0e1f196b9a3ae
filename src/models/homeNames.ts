import {foldText} from './foldText';
import type {Home} from './rows';

/** Ignores case, accents, typographic punctuation, whitespace and emoji variation selectors. */
export function isSameName(typedName: string, name: string): boolean {
  const normalizeName = (text: string) =>
    foldText(text).replace(/\s|\ufe0f/g, '');
  return normalizeName(typedName) === normalizeName(name);
}

/** Returns null for a local home with no preparer. */
export function describeHomeOrigin({
  origin,
  preparedBy,
}: Pick<Home, 'origin' | 'preparedBy'>): string | null {
  const facts = [
    origin === 'imported' && 'Imported',
    preparedBy !== null && `Prepared by ${preparedBy}`,
  ];
  return facts.filter(Boolean).join(' · ') || null;
}
