import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { useGetWidgetChoiceQuery } from '../../store/endpoints/widgetEndpoints';
import { SettingsRow } from '../settings/SettingsRow';

export function WidgetSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: choice } = useGetWidgetChoiceQuery();

  return (
    <SettingsRow
      icon={LayoutGrid}
      color="primary"
      title={t('widget.title')}
      value={choice && t(`widget.choices.${choice}`)}
      onPress={() => navigation.navigate('Widget')}
    />
  );
}
