import { useWindowDimensions } from 'react-native';

// Below this, a full-size card would cover more than 30% of the screen.
const SHORT_SCREEN_PT = 680;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_PT;
}
