import { Pressable, type PressableProps } from 'react-native';

/** A `Pressable` with the button role that dims while pressed or disabled. */
export function Touchable({ className, disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className ?? ''}`}
      {...props}
    />
  );
}
