import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {selectUnreadableRecordDetails} from '../../state/unreadableRecords';
import {spacing} from '../../theme/spacing';
import {UnreadableRecordCard} from './UnreadableRecordCard';

export function UnreadableRecordsScreen({navigation}) {
  const {t} = useTranslation();
  const records = useSelector(selectUnreadableRecordDetails);
  // Held here because a card unmounts during its deletion, and mounts again if that is rolled back.
  const [errorCode, setErrorCode] = useState(null);
  return (
    <Screen testID="unreadableRecordsScreen">
      <AppBar title={t('settings.unreadable.title')} />
      <ScrollContent contentStyle={styles.content}>
        {errorCode && <Banner variant="error" message={t(`errors.${errorCode}`)} />}
        {records.length > 0 ? (
          <AppText color="textSecondary">{t('settings.unreadable.intro')}</AppText>
        ) : (
          <EmptyState
            icon="check-circle-outline"
            title={t('settings.unreadable.emptyTitle')}
            message={t('settings.unreadable.emptyMessage')}>
            <PillButton label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
        {records.map((record) => (
          <UnreadableRecordCard key={record.key} record={record} onError={setErrorCode} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.medium}});
