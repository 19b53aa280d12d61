import { useMemo, useState } from 'react';
import { parseWeightCsv, type WeightCsvOptions } from '../../domain/weightCsv/parseWeightCsv';
import type { WeightCsvResult } from '../../domain/weightCsv/weightCsvResult';
import type { PickedWeightCsv } from '../../services/backup/weightCsvImport';
import { useToday } from '../../store/hooks';
import { ImportFailure } from './ImportFailure';
import { ImportPage } from './ImportPage';
import { WeightCsvPreview } from './WeightCsvPreview';
import { WeightCsvQuestion } from './WeightCsvQuestion';

const FILE_TOO_LARGE: WeightCsvResult = { status: 'failed', cause: 'fileTooLarge' };

interface Props {
  file: PickedWeightCsv;
  onImported: (weightCount: number) => void;
  onChooseAnother: () => void;
}

export function WeightCsvImport({ file: { fileName, text }, onImported, onChooseAnother }: Props) {
  const today = useToday();
  const [answers, setAnswers] = useState<WeightCsvOptions>({});
  const result = useMemo(
    () => (text === null ? FILE_TOO_LARGE : parseWeightCsv(text, { ...answers, today })),
    [text, answers, today],
  );

  switch (result.status) {
    case 'failed':
      return <ImportFailure failure={result} onChooseAnother={onChooseAnother} />;
    case 'needsOption':
      return (
        <ImportPage onChooseAnother={onChooseAnother}>
          <WeightCsvQuestion
            question={result}
            onAnswer={answer => setAnswers({ ...answers, ...answer })}
          />
        </ImportPage>
      );
    case 'parsed':
      return (
        <WeightCsvPreview
          fileName={fileName}
          entries={result.entries}
          skippedRows={result.skippedRows}
          answers={answers}
          onChangeAnswers={() => setAnswers({})}
          onImported={onImported}
          onChooseAnother={onChooseAnother}
        />
      );
  }
}
