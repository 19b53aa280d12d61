import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Participant } from '../../../contract/challenges';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { Avatar } from '../account/Avatar';
import { AppText } from '../AppText';

interface Props {
  participants: Participant[];
  userId: string;
}

export function AvatarRow({ participants, userId }: Props) {
  const { t } = useTranslation();
  const maxAvatarCount = useIsNarrowScreen() ? 3 : 5;
  const hiddenCount = participants.length - maxAvatarCount;

  return (
    <View aria-hidden style={styles.row}>
      {participants.slice(0, maxAvatarCount).map(participant => (
        <Avatar
          key={participant.userId}
          user={participant}
          isCurrentUser={participant.userId === userId}
          size={32}
        />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="captionStrong" color="textSecondary">
          {t('challenges.list.hiddenAvatars', { hiddenCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
