import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useReportCoachReplyMutation } from '../../store/endpoints/coachEndpoints';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Notice } from '../Notice';

interface Props {
  text: string;
  onClose: () => void;
}

export function ReportReplySheet({ text, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [reportReply, { isError }] = useReportCoachReplyMutation();

  async function sendReport() {
    const { error } = await reportReply(text);
    if (!error) {
      onClose();
      showToast({ message: t('coach.report.sent') });
    }
  }

  return (
    <ConfirmationSheet
      title={t('coach.report.title')}
      message={t('coach.report.message')}
      confirmLabel={t('coach.report.confirm')}
      onConfirm={sendReport}
      onCancel={onClose}
    >
      {isError && <Notice message={t('coach.report.failed')} />}
    </ConfirmationSheet>
  );
}
