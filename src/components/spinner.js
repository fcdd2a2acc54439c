import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/theme/use-colors';

export function Spinner({ color = 'primary', ...indicatorProps }) {
  const { t } = useTranslation();
  const colors = useColors();

  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} {...indicatorProps} />;
}
