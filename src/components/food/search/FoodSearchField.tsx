import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { interpretFoodText } from '../../../domain/foods/interpretFoodText';
import { loadFoodIndex } from '../../../domain/foods/loadFoodIndex';
import { MAX_FOOD_TEXT_LENGTH } from '../../../domain/foods/parseFoodList';
import type { CandidateItem } from '../../../domain/meals';
import { useDependencies } from '../../../hooks/useDependencies';
import { colors, radius, spacing } from '../../../theme';
import { IconButton } from '../../IconButton';
import { InlineTextInput } from '../InlineTextInput';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  /** Called by the return key when `text` is a list. */
  onSubmitList: (items: CandidateItem[]) => void;
}

export function FoodSearchField({ text, onChangeText, onSubmitList }: Props) {
  const { t } = useTranslation();
  const { locale } = useDependencies();

  useEffect(() => {
    loadFoodIndex();
  }, []);

  async function submitText() {
    const result = await interpretFoodText(text, locale.getCountryCode());
    if (result.kind === 'list') {
      onSubmitList(result.items);
    }
  }

  return (
    <View style={styles.field}>
      <Search size={20} color={colors.textTertiary} />
      <InlineTextInput
        autoFocus
        aria-label={t('food.search.label')}
        placeholder={t('food.search.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_FOOD_TEXT_LENGTH}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submitText}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('food.search.clear')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 2,
    paddingLeft: spacing.insideCard,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
});
