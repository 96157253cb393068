import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { AppProviders } from './src/context/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { navigationTheme } from './src/navigation/theme';
import type { Services } from './src/services';

interface Props {
  services: Services;
}

export function App({ services }: Props) {
  return (
    <AppProviders services={services}>
      <StatusBar barStyle="light-content" />
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>
  );
}
