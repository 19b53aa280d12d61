import Calculator from 'lucide-react-native/icons/calculator';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { AccountSettingsRow } from '../../components/account/AccountSettingsRow';
import { PendingDeletionNotice } from '../../components/data/PendingDeletionNotice';
import { ListCard } from '../../components/ListCard';
import { PremiumSettingsRow } from '../../components/premium/PremiumSettingsRow';
import { RemindersSettingsRow } from '../../components/reminders/RemindersSettingsRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { WidgetSettingsRow } from '../../components/widget/WidgetSettingsRow';
import { formatHeight } from '../../i18n/formatNumbers';
import type { ScreenProps } from '../../navigation/routes';
import { useProfile } from '../../store/hooks';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { heightCm, lengthUnit, weightUnit, distanceUnit } = useProfile();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PendingDeletionNotice />
      <ListCard>
        <SettingsRow
          icon={User}
          color="weight"
          title={t('settings.profile.title')}
          value={heightCm === null ? undefined : formatHeight(heightCm, lengthUnit)}
          onPress={() => navigate('Profile')}
        />
        <SettingsRow
          icon={Ruler}
          color="weight"
          title={t('settings.units.title')}
          value={t('settings.units.summary', {
            weightUnit: t(`units.${weightUnit}`),
            distanceUnit: t(`units.${distanceUnit}`),
          })}
          onPress={() => navigate('Units')}
        />
        <RemindersSettingsRow />
        <WidgetSettingsRow />
      </ListCard>

      <SectionHeader title={t('settings.accountSection')} />
      <ListCard>
        <PremiumSettingsRow />
        <AccountSettingsRow />
        <SettingsRow
          icon={LifeBuoy}
          color="coach"
          title={t('settings.support')}
          onPress={() => navigate('Support')}
        />
      </ListCard>

      <SectionHeader title={t('settings.dataSection')} />
      <ListCard>
        <SettingsRow
          icon={ShieldCheck}
          color="primary"
          title={t('settings.privacy')}
          onPress={() => navigate('Privacy')}
        />
        <SettingsRow
          icon={Upload}
          color="primary"
          title={t('settings.export')}
          onPress={() => navigate('Export')}
        />
        <SettingsRow
          icon={Download}
          color="primary"
          title={t('settings.import')}
          onPress={() => navigate('Import')}
        />
        <SettingsRow
          icon={Trash}
          color="error"
          title={t('settings.deleteData')}
          onPress={() => navigate('DeleteData')}
        />
      </ListCard>

      <SectionHeader title={t('settings.aboutSection')} />
      <ListCard>
        <SettingsRow
          icon={Calculator}
          color="textSecondary"
          title={t('settings.calculations')}
          onPress={() => navigate('Calculations')}
        />
        <SettingsRow
          icon={Info}
          color="textSecondary"
          title={t('settings.version')}
          value={version}
        />
      </ListCard>
    </Screen>
  );
}
