import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors } from '../theme';
import { AppPressable } from './AppPressable';

interface Props {
  children: ReactNode;
  onDelete: () => void;
}

export function SwipeToDelete({ children, onDelete }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const renderDeleteButton = () => (
    <AppPressable
      aria-label={t('common.delete')}
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
      onPress={() => onDelete()}
      style={styles.deleteButton}
    >
      <Trash size={22} color={colors.onPrimary} />
    </AppPressable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
});
