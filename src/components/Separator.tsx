import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';

export function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: 1, backgroundColor: colors.border },
});
