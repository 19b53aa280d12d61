import { View } from 'react-native';

export function FakeAdSlot() {
  return <View accessible aria-label="Ad" />;
}
