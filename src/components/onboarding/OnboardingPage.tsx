import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useCompleteOnboardingMutation } from '../../store/endpoints/profileEndpoints';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { PageIndicator } from './PageIndicator';

const PAGE_COUNT = 3;

interface Props {
  pageIndex: number;
  illustration?: ReactNode;
  title: string;
  subtitle: string;
  buttons: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  pageIndex,
  illustration,
  title,
  subtitle,
  buttons,
  children,
}: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [completeOnboarding, { isError }] = useCompleteOnboardingMutation();

  const skipButton = (
    <Button
      label={t('onboarding.skip')}
      variant="text"
      isCompact
      onPress={() => completeOnboarding({ profileChanges: {}, weightKg: null })}
    />
  );

  return (
    <Screen
      hasGlow
      header={
        pageIndex === 0 ? (
          <View style={styles.firstHeader}>{skipButton}</View>
        ) : (
          <ScreenHeader action={skipButton} />
        )
      }
      footer={
        <>
          {isError && <Notice message={t('common.saveFailed')} />}
          <PageIndicator pageIndex={pageIndex} pageCount={PAGE_COUNT} />
          {buttons}
        </>
      }
    >
      <View style={styles.heading}>
        {illustration && !isNarrow && <View style={styles.illustration}>{illustration}</View>}
        <AppText role="heading" variant={isNarrow ? 'title' : 'largeTitle'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstHeader: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.screenEdge,
    paddingTop: spacing.sm,
  },
  heading: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.lg },
  illustration: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
