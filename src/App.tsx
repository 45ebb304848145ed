import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fetchDisplayFont } from './platform/font';
import { Navigator } from './screens/Navigator';

fetchDisplayFont();

export function App() {
  return (
    <SafeAreaProvider>
      <Navigator />
    </SafeAreaProvider>
  );
}
