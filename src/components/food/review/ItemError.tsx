import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { AppText } from '../../AppText';

interface Props {
  message: string;
}

export function ItemError({ message }: Props) {
  useAnnouncement(message);

  return (
    <AppText variant="caption" color="error">
      {message}
    </AppText>
  );
}
