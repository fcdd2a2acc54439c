import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChangeStatus } from '@/activities/use-change-status';
import { ActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { Spinner } from '@/components/spinner';
import { ROUTES } from '@/navigation/routes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** The actions of an active or paused assignment. */
export function AssignmentMenu({ assignment, clientFirstName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeStatus, isPending } = useChangeStatus(assignment, clientFirstName);
  const [isOpen, setIsOpen] = useState(false);
  const { id, linkId, title, status, recurrence } = assignment;
  const context = recurrence === 'once' ? 'once' : undefined;

  if (isPending) {
    return <Spinner style={styles.spinner} />;
  }

  const pauseAction = {
    icon: 'pause',
    label: t('activities.menu.pause'),
    description: t('activities.menu.pauseDescription', { context }),
    onPress: () => changeStatus('paused'),
  };
  const resumeAction = {
    icon: 'play',
    label: t('activities.menu.resume'),
    description: t('activities.menu.resumeDescription', { context }),
    onPress: () => changeStatus('active'),
  };
  const editAction = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    description: t('activities.menu.editDescription', { context }),
    onPress: () => navigation.navigate(ROUTES.EDIT_ASSIGNMENT, { linkId, assignmentId: id }),
  };
  const cancelAction = {
    icon: 'close-circle-outline',
    label: t('activities.menu.cancel'),
    isDestructive: true,
    onPress: () => changeStatus('cancelled'),
  };

  return (
    <>
      <IconButton icon="dots-vertical" label={t('activities.menu.open', { title })} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ActionSheet
          actions={[status === 'paused' ? resumeAction : pauseAction, editAction, cancelAction]}
          title={title}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { height: MIN_TOUCH_SIZE, width: MIN_TOUCH_SIZE },
});
