import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComparedWeight } from '../../domain/weightCsv/compareWithStored';
import { useImportWeightsMutation } from '../../store/endpoints/dataEndpoints';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Notice } from '../Notice';

interface Props {
  weights: ComparedWeight[];
  onImported: (weightCount: number) => void;
}

/** Saves the new weights, and asks before it replaces a stored one. */
export function ImportWeightsButton({ weights, onImported }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [importWeights, { isError }] = useImportWeightsMutation();
  const unsavedWeights = weights.filter(weight => weight.status !== 'same');
  const newWeights = weights.filter(weight => weight.status === 'new');
  const replacedCount = unsavedWeights.length - newWeights.length;

  async function saveWeights(selectedWeights: ComparedWeight[]) {
    const { error } = await importWeights(selectedWeights);
    setIsConfirming(false);
    if (!error) {
      onImported(selectedWeights.length);
    }
  }

  if (unsavedWeights.length === 0) {
    return <Notice icon={CircleCheck} color="primary" message={t('data.weights.nothingNew')} />;
  }
  return (
    <>
      {isError && <Notice message={t('common.saveFailed')} />}
      <Button
        label={t('data.weights.import', { count: unsavedWeights.length })}
        onPress={() => (replacedCount > 0 ? setIsConfirming(true) : saveWeights(newWeights))}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('data.weights.replaceTitle', { count: replacedCount })}
          message={t('data.weights.replaceMessage', { count: replacedCount })}
          confirmLabel={t('data.weights.replace')}
          isDestructive
          onConfirm={() => saveWeights(unsavedWeights)}
          onCancel={() => setIsConfirming(false)}
        >
          {newWeights.length > 0 && (
            <Button label={t('data.weights.keep')} onPress={() => saveWeights(newWeights)} />
          )}
        </ConfirmationSheet>
      )}
    </>
  );
}
