import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GoalRing } from '../../components/GoalRing';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { PermissionStatusPill } from '../../components/onboarding/PermissionStatusPill';
import type { ScreenProps } from '../../navigation/routes';
import {
  useRequestMotionPermissionMutation,
  useRequestNotificationPermissionMutation,
} from '../../store/endpoints/permissionEndpoints';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme';

export function PermissionsScreen({ navigation }: ScreenProps<'Permissions'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'onboarding.permissions' });
  const motionStatus = useAppSelector(state => state.steps.sourceStatus);
  const [requestMotionPermission] = useRequestMotionPermissionMutation();
  const [requestNotificationPermission, { data: notificationStatus = 'undetermined' }] =
    useRequestNotificationPermissionMutation();

  async function requestPermissions() {
    await requestMotionPermission();
    await requestNotificationPermission();
    navigation.navigate('AboutYou');
  }

  return (
    <OnboardingPage
      pageIndex={1}
      illustration={
        <GoalRing fraction={0.8} size={112} strokeWidth={11}>
          <Footprints size={40} color={colors.ringEnd} />
        </GoalRing>
      }
      title={t('title')}
      subtitle={t('subtitle')}
      buttons={
        <>
          <Button
            label={t('notNow')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('AboutYou')}
          />
          {/* It is where "Get started" was, so that a double tap cannot skip the permissions. */}
          <Button label={t('allow')} onPress={requestPermissions} />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={Footprints} color="primary" />}
          title={t('motionTitle')}
          subtitle={t('motionMessage')}
          trailing={<PermissionStatusPill status={motionStatus} />}
        />
        <ListRow
          leading={<IconTile icon={Bell} color="food" />}
          title={t('notificationsTitle')}
          subtitle={t('notificationsMessage')}
          trailing={<PermissionStatusPill status={notificationStatus} />}
        />
      </ListCard>
    </OnboardingPage>
  );
}
