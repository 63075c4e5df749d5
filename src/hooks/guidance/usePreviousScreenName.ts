import { useNavigationState } from '@react-navigation/native';

/** The name of the screen below the top one in the stack. */
export function usePreviousScreenName(): string | undefined {
  return useNavigationState(({ routes }) => routes.at(-2)?.name);
}
