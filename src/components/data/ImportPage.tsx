import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { TextLink } from '../TextLink';

interface Props {
  children: ReactNode;
  /** The button that saves, with any notice above it. */
  action?: ReactNode;
  isScrollable?: boolean;
  onChooseAnother: () => void;
}

/** The frame of each step that follows the choice of a file. */
export function ImportPage({ children, action, isScrollable, onChooseAnother }: Props) {
  const { t } = useTranslation();
  const label = t('data.import.chooseAnother');

  return (
    <Screen
      header={<ScreenHeader title={t('settings.import')} />}
      isScrollable={isScrollable}
      footer={
        action ? (
          <>
            {action}
            <TextLink label={label} color="textSecondary" onPress={onChooseAnother} />
          </>
        ) : (
          <Button label={label} variant="secondary" onPress={onChooseAnother} />
        )
      }
    >
      {children}
    </Screen>
  );
}
