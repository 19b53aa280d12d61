import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';

interface Props {
  header: ReactNode;
  icon: LucideIcon;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInPage({ header, icon, title, message, footer, children }: Props) {
  const isNarrow = useIsNarrowScreen();

  return (
    <Screen hasGlow header={header} footer={footer}>
      <View style={styles.introduction}>
        {/* A small phone needs the room to keep the field above the keyboard. */}
        {!isNarrow && <IconTile icon={icon} color="primary" size={64} />}
        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.betweenCards, paddingBottom: spacing.md },
  message: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
