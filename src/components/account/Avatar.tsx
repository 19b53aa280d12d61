import { StyleSheet, View } from 'react-native';
import { type ColorName, getTint, radius } from '../../theme';
import { sumBy } from '../../utils/math';
import { AppText } from '../AppText';

const FRIEND_COLORS = ['achievement', 'food', 'weight', 'coach'] as const;

interface Props {
  user: { userId: string; displayName: string };
  isCurrentUser: boolean;
  size: number;
}

/** Depends only on the id, so that a friend keeps one colour when ranks change. */
function getFriendColor(userId: string): ColorName {
  const checksum = sumBy([...userId], character => character.charCodeAt(0));
  return FRIEND_COLORS[checksum % FRIEND_COLORS.length] ?? 'achievement';
}

export function Avatar({ user, isCurrentUser, size }: Props) {
  const color = isCurrentUser ? 'primary' : getFriendColor(user.userId);
  const [initial] = Array.from(user.displayName.toUpperCase());

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getTint(color) }]}
    >
      <AppText
        variant="subheading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
