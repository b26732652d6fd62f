import { Pressable, type PressableProps } from 'react-native';

/** A Pressable that dims while pressed and has the button role by default. */
export function Touchable({ className = '', ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}
