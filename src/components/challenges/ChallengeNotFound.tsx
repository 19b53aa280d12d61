import { StackActions, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface Props {
  /** What is no longer valid. */
  cause: 'invite' | 'membership';
}

export function ChallengeNotFound({ cause }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader exit={cause === 'invite' ? 'close' : 'back'} />}>
      <EmptyState
        illustration={<IconTile icon={SearchX} color="achievement" size={64} />}
        title={t('challenges.notFound.title')}
        message={t(`challenges.notFound.${cause}`)}
      >
        <Button
          label={t('challenges.notFound.action')}
          variant="secondary"
          isCompact
          onPress={() => navigation.dispatch(StackActions.popTo('Challenges'))}
        />
      </EmptyState>
    </Screen>
  );
}
