import { NavigationContext } from 'expo-router/react-navigation';
import { use, useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { showErrorToast } from './toast';

/** Return the promise of asynchronous work: presses are ignored until it settles. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const DEFAULT_PRESSED_STYLE = { opacity: 0.6 };

/**
 * The base of every control. The second press of a double tap is ignored, because by then the
 * handler's promise is pending or the screen has lost focus. A rejection is shown as a toast.
 */
export function Touchable({
  onPress,
  style,
  pressedStyle = DEFAULT_PRESSED_STYLE,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  // Undefined in dialogs and on the start-up screen, which are outside the navigator.
  const navigation = use(NavigationContext);
  const isPending = useRef(false);

  function handlePress(): void {
    if (isPending.current || navigation?.isFocused() === false) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.catch(showErrorToast).finally(() => {
      isPending.current = false;
    });
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}
