import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { AnalysedExercise } from '../../../contract/analysis';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useIsPremium } from '../../store/hooks';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { ExercisePhotoSheet } from './ExercisePhotoSheet';

interface Props {
  onConfirm: (suggestion: AnalysedExercise) => void;
}

export function ExercisePhotoCard({ onConfirm }: Props) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const runWithPremium = usePremiumGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    runWithPremium({ reason: 'exercisePhoto' }, () => setIsSheetOpen(true));
  }

  return (
    <>
      <ListCard tint="coach">
        <ListRow
          leading={<IconTile icon={Camera} color="coach" />}
          title={t('activity.photo.title')}
          subtitle={t('activity.photo.subtitle')}
          trailing={
            isPremium ? undefined : <Pill label={t('activity.photo.premium')} color="achievement" />
          }
          onPress={openSheet}
        />
      </ListCard>
      {isSheetOpen && (
        <ExercisePhotoSheet
          onConfirm={suggestion => {
            onConfirm(suggestion);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
