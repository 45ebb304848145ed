import { Text } from 'react-native';

export function App() {
  return <Text>Rummy Score Ledger</Text>;
}
