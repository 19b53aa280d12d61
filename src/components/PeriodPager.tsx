import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Receives -1 for the previous period and 1 for the next. */
  onPage: (direction: -1 | 1) => void;
}

export function PeriodPager({ label, hasPrevious, hasNext, onPage }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previous')}
        variant="plain"
        isDisabled={!hasPrevious}
        onPress={() => onPage(-1)}
      />
      <AppText
        accessibilityLiveRegion="polite"
        variant="bodyStrong"
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('common.next')}
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
