import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconDisc} from '../../components/IconDisc';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {spacing} from '../../theme/spacing';

/** A sample's answers: its reference results, and a teaching note that stays closed until it is asked for. */
export function SampleSection({sample}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  return (
    <>
      <SectionHeading title={t('patients.detail.learn')} />
      <ListGroup>
        <ListRow
          leading={<IconDisc name="star-four-points-outline" />}
          title={t('patients.detail.referenceResults')}
          subtitle={t('patients.detail.referenceResultsHint')}
          aria-label={t('patients.detail.referenceResults')}
          onPress={() => navigation.navigate('systemPicker', {patientId: sample.id, isReference: true})}
        />
        <View>
          <ListRow
            leading={<IconDisc name="school-outline" />}
            title={t('patients.detail.teachingNote')}
            subtitle={t('patients.detail.teachingNoteHint')}
            trailing={<Icon name={isNoteOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
            aria-label={t('patients.detail.teachingNote')}
            aria-expanded={isNoteOpen}
            onPress={() => setIsNoteOpen(!isNoteOpen)}
          />
          {isNoteOpen && (
            <View style={styles.note}>
              <AppText variant="label" color="primary">
                {sample.teachingNote.title}
              </AppText>
              <AppText>{sample.teachingNote.text}</AppText>
            </View>
          )}
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({note: {gap: spacing.tiny, padding: spacing.large, paddingTop: spacing.tiny}});
