import Camera from 'lucide-react-native/icons/camera';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { PRIVACY_STATEMENT } from '../../../contract/privacy';
import { AppText } from '../../components/AppText';
import { IntroCard } from '../../components/data/IntroCard';
import { TopicCard } from '../../components/data/TopicCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextLink } from '../../components/TextLink';
import { useDependencies } from '../../hooks/useDependencies';

/** In the order of the statement's sections. */
const SECTION_ICONS = [
  { icon: Smartphone, color: 'primary' },
  { icon: Camera, color: 'food' },
  { icon: Sparkles, color: 'coach' },
  { icon: Users, color: 'achievement' },
  { icon: LifeBuoy, color: 'coach' },
  { icon: Server, color: 'weight' },
  { icon: Trash, color: 'error' },
] as const;
const DEFAULT_ICON = { icon: ShieldCheck, color: 'primary' } as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { apiUrl, links } = useDependencies();

  return (
    <Screen header={<ScreenHeader title={t('settings.privacy')} />}>
      <IntroCard
        icon={ShieldCheck}
        title={t('about.privacy.title')}
        message={t('about.privacy.message')}
      />
      {PRIVACY_STATEMENT.map(({ title, paragraphs }, index) => (
        <TopicCard key={title} title={title} {...(SECTION_ICONS[index] ?? DEFAULT_ICON)}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </TopicCard>
      ))}
      <TextLink label={t('about.privacy.terms')} onPress={() => links.openUrl(`${apiUrl}/terms`)} />
    </Screen>
  );
}
