import Footprints from 'lucide-react-native/icons/footprints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Invite, MAX_PARTICIPANT_COUNT } from '../../../contract/challenges';
import { getDayNumber } from '../../domain/challenges';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatSchedule } from '../../i18n/formatChallenges';
import { formatShortDate } from '../../i18n/formatDates';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { MetricRow } from '../MetricRow';
import { Pill } from '../Pill';

interface Props {
  invite: Invite;
}

export function InviteSummary({ invite }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();

  return (
    <>
      <Card tint="achievement" isLarge style={styles.hero}>
        <IconTile icon={Trophy} color="achievement" size={64} />
        <View style={styles.title}>
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} align="center">
            {invite.name}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('challenges.join.organiser', { name: invite.ownerName })}
          </AppText>
        </View>
        <Pill color="achievement" label={formatSchedule(invite, today)} />
        <MetricRow
          metrics={[
            {
              label: t('challenges.join.duration'),
              value: t('challenges.days', { count: getDayNumber(invite, invite.endDate) }),
            },
            {
              label: t('challenges.join.joined'),
              value: t('challenges.join.capacity', {
                participantCount: invite.participantCount,
                maxCount: MAX_PARTICIPANT_COUNT,
              }),
            },
          ]}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Footprints} color="primary" />}
          title={t('challenges.join.ruleTitle')}
          subtitle={t('challenges.join.ruleDetail', {
            date: formatShortDate(invite.startDate, today),
          })}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} color="weight" />}
          title={t('challenges.join.privacyTitle')}
          subtitle={t('challenges.join.privacyDetail')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  title: { alignSelf: 'stretch', gap: spacing.xs },
});
