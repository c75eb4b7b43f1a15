import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {PillButton} from './PillButton';

/** Says that a stored record cannot be read, and offers a retry and the list of unreadable records. */
export function UnreadableState({title, message, onRetry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <PillButton label={t('common.tryAgain')} onPress={onRetry} />
      <PillButton
        variant="text"
        label={t('common.reviewUnreadable')}
        onPress={() => navigation.navigate('unreadableRecords')}
      />
    </EmptyState>
  );
}
