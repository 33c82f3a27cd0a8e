import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { FlightTabs, Pages } from '@/models/routes';

export interface Navigator {
  openPage<Name extends keyof Pages>(name: Name, params?: Pages[Name]): void;
  back(): void;
  /** Closes every page. */
  showMap(): void;
  showPlates(params?: FlightTabs['Plates']): void;
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  return useMemo(() => {
    const showTab = (screen: keyof FlightTabs, params?: object): void =>
      navigation.dispatch(StackActions.popTo('Flight', { screen, params }));
    return {
      openPage: (name, params) => navigation.dispatch(CommonActions.navigate(name, params)),
      back: () => navigation.goBack(),
      showMap: () => showTab('Map'),
      showPlates: (params) => showTab('Plates', params),
    };
  }, [navigation]);
}
