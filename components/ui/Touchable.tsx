import { Pressable, type PressableProps } from 'react-native';

/** A `Pressable` with the button role that dims while pressed, or disabled and not busy. */
export function Touchable({ className, disabled, ...props }: PressableProps) {
  const isDimmed = disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${isDimmed ? 'opacity-40' : ''} ${className ?? ''}`}
      {...props}
    />
  );
}
