import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useStackScreenOptions(): StackNavigationOptions {
  const animation = useReducedMotion() ? 'none' : 'default';
  return { headerShown: false, animation, cardStyle: { flex: 1 } };
}
