import {type ClassValue, clsx} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import tokens from '@/constant/tokens.json';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: {borderRadius: Object.keys(tokens.radius)},
    classGroups: {'font-size': [{text: Object.keys(tokens.text)}]},
  },
});

/** Joins class names; of two that set the same property, the later wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
