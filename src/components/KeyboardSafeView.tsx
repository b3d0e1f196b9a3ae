import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';

interface KeyboardSafeViewProps {
  /** Padding that the content keeps for the home indicator. The keyboard may cover it. */
  bottomInset: number;
  children: ReactNode;
}

/** Shrinks to the space above the keyboard. It must start at the top of the window. */
export function KeyboardSafeView({
  bottomInset,
  children,
}: KeyboardSafeViewProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{flex: 1}}>
      {children}
    </KeyboardAvoidingView>
  );
}
