import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { type CoachMessage, splitBoldSpans } from '../../domain/coach';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { CoachBubble } from './CoachBubble';

interface Props {
  message: CoachMessage;
  onReport: () => void;
}

export function MessageBubble({ message: { role, text }, onReport }: Props) {
  const { t } = useTranslation();

  if (role === 'user') {
    return (
      <View style={styles.question}>
        <AppText selectable color="onPrimary">
          {text}
        </AppText>
      </View>
    );
  }

  const reportButton = (
    <IconButton
      icon={Flag}
      label={t('coach.report.label')}
      color="textTertiary"
      variant="plain"
      onPress={onReport}
    />
  );
  return (
    <CoachBubble action={reportButton}>
      <AppText selectable>
        {splitBoldSpans(text).map((span, index) => (
          <Text key={index} style={span.isBold && styles.bold}>
            {span.text}
          </Text>
        ))}
      </AppText>
    </CoachBubble>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  bold: { fontWeight: '700' },
});
