import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionFootnote } from '../../components/SectionFootnote';
import { SectionHeader } from '../../components/SectionHeader';
import { MediumWidgetPreview } from '../../components/widget/MediumWidgetPreview';
import { WidgetChoiceOption } from '../../components/widget/WidgetChoiceOption';
import { WidgetInstructions } from '../../components/widget/WidgetInstructions';
import { resetExpiredCounts, type WidgetChoice } from '../../domain/widgetSnapshot';
import {
  useGetWidgetSnapshotQuery,
  useSetWidgetChoiceMutation,
} from '../../store/endpoints/widgetEndpoints';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';

const CHOICES: WidgetChoice[] = ['steps', 'calories'];

export function WidgetScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isFocused = useIsFocused();
  const query = useGetWidgetSnapshotQuery(today, { skip: !isFocused });
  const [setChoice, { isError }] = useSetWidgetChoiceMutation();
  const snapshot = query.data && resetExpiredCounts(query.data, today);

  return (
    <Screen header={<ScreenHeader title={t('widget.title')} />}>
      {isError && <Notice message={t('common.saveFailed')} />}
      {snapshot ? (
        <>
          <SectionHeader title={t('widget.choiceSection')} detail={t('widget.small')} />
          <View role="radiogroup" aria-label={t('widget.choiceSection')} style={styles.choices}>
            {CHOICES.map(choice => (
              <WidgetChoiceOption
                key={choice}
                snapshot={{ ...snapshot, choice }}
                isSelected={choice === snapshot.choice}
                onSelect={() => setChoice(choice)}
              />
            ))}
          </View>

          <SectionHeader title={t('widget.detailSection')} detail={t('widget.medium')} />
          <MediumWidgetPreview snapshot={snapshot} />

          <SectionHeader title={t('widget.instructionsSection')} />
          <WidgetInstructions />
          <SectionFootnote text={t('widget.footnote')} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.lg },
});
