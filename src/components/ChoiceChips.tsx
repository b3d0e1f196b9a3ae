import {View} from 'react-native';

import type {IconComponent} from '@/constant/icons';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {mergeClassNames} from './mergeClassNames';
import {Touchable} from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

export function ChoiceChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className={mergeClassNames(
              'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 py-1',
              isSelected ? 'border-accent bg-tint' : 'border-line',
            )}>
            {choice.icon && (
              <Icon
                icon={choice.icon}
                size={16}
                color={isSelected ? 'accent' : 'muted'}
              />
            )}
            <AppText
              numberOfLines={2}
              className={mergeClassNames(
                'shrink text-detail font-medium',
                isSelected && 'text-accent',
              )}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
