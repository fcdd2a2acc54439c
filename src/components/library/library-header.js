import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/detail-header';
import { Header } from '@/components/header';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';

/** The recipient's name is in the header so that it stays visible beside every Send button. */
export function LibraryHeader({ isTabRoot, recipient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createAction = {
    icon: 'plus',
    label: t('library.create'),
    onPress: () => navigation.navigate(ROUTES.TEMPLATE_EDITOR),
  };

  if (isTabRoot) {
    return <Header action={createAction} title={t('library.title')} />;
  }

  return (
    <DetailHeader action={createAction}>
      <Text isCentered color="onHeader" role="heading" variant="title">
        {t('library.title')}
      </Text>
      {recipient ? (
        <Text isCentered color="onHeader" numberOfLines={1} variant="secondary">
          {t('library.sendingTo', { name: recipient.displayName })}
        </Text>
      ) : null}
    </DetailHeader>
  );
}
