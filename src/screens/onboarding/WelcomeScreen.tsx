import Footprints from 'lucide-react-native/icons/footprints';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { Button } from '../../components/Button';
import { PendingDeletionNotice } from '../../components/data/PendingDeletionNotice';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { TextLink } from '../../components/TextLink';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'onboarding.welcome' });

  return (
    <OnboardingPage
      pageIndex={0}
      illustration={<AppLogo size={104} />}
      title={t('title')}
      subtitle={t('subtitle')}
      buttons={<Button label={t('start')} onPress={() => navigation.navigate('Permissions')} />}
    >
      <PendingDeletionNotice />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Footprints} color="primary" />}
          title={t('walkTitle')}
          subtitle={t('walkMessage')}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} color="weight" />}
          title={t('storageTitle')}
          subtitle={t('storageMessage')}
        />
        <ListRow
          leading={<IconTile icon={Send} color="food" />}
          title={t('sharingTitle')}
          subtitle={t('sharingMessage')}
        />
      </ListCard>
      <View style={styles.links}>
        <TextLink label={t('privacy')} onPress={() => navigation.navigate('Privacy')} />
        <TextLink label={t('importBackup')} onPress={() => navigation.navigate('Import')} />
      </View>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
