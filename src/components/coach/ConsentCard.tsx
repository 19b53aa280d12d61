import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COACH_SUMMARY_DAY_COUNT } from '../../../contract/coach';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import {
  useGetCoachConsentQuery,
  useSetCoachConsentMutation,
} from '../../store/endpoints/coachEndpoints';
import { sizes, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { ToggleSwitch } from '../ToggleSwitch';
import { SummarySheet } from './SummarySheet';

/** Consent is given in the sheet that shows the summary, and withdrawn with one tap. */
export function ConsentCard() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { data: hasConsent = false } = useGetCoachConsentQuery();
  const [setConsent, { isError }] = useSetCoachConsentMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const consentState = hasConsent ? 'on' : 'off';

  async function saveConsent(isGiven: boolean) {
    await setConsent(isGiven);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.container}>
      <Card tint="coach" style={styles.card}>
        <AppPressable onPress={() => setIsSheetOpen(true)} style={styles.summaryButton}>
          {!isNarrow && <IconTile icon={ShieldCheck} color="coach" />}
          <View style={styles.text}>
            <AppText variant="bodyStrong">
              {t(`coach.consent.${consentState}Title`, { dayCount: COACH_SUMMARY_DAY_COUNT })}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              {t(`coach.consent.${consentState}Detail`)}
            </AppText>
          </View>
        </AppPressable>
        <ToggleSwitch
          label={t('coach.consent.toggle', { dayCount: COACH_SUMMARY_DAY_COUNT })}
          isOn={hasConsent}
          onChange={isOn => (isOn ? setIsSheetOpen(true) : saveConsent(false))}
        />
      </Card>
      {isError && <Notice message={t('common.saveFailed')} />}
      {isSheetOpen && (
        <SummarySheet
          hasConsent={hasConsent}
          onChangeConsent={saveConsent}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  summaryButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
});
