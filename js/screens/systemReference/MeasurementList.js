import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {usePageStyle} from '../../components/ScrollContent';
import {SectionHeading} from '../../components/SectionHeading';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {MeasurementCard} from './MeasurementCard';

const getMeasurementKey = ({measurementId}) => measurementId;
const renderMeasurement = ({item}) => <MeasurementCard measurement={item} />;

/** The virtualised measurement `groups` of a reference, below an optional `header`. */
export function MeasurementList({groups, header}) {
  const {t} = useTranslation();
  const {isTablet} = useLayout();
  const pageStyle = usePageStyle();
  const sections = useMemo(
    () => groups.map((group) => ({...group, key: group.id, data: group.measurements})),
    [groups],
  );
  const renderHeading = ({section}) => (
    <SectionHeading title={section.name}>
      {section.isOptional && <Badge label={t('library.reference.optional')} />}
    </SectionHeading>
  );
  const normKey = groups.length > 0 && (
    <AppText variant="small" color="textSecondary" style={styles.normKey}>
      {t('library.reference.normKey')}
    </AppText>
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={getMeasurementKey}
      renderItem={renderMeasurement}
      renderSectionHeader={renderHeading}
      stickySectionHeadersEnabled={false}
      initialNumToRender={isTablet ? 7 : 4}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={normKey || null}
      contentContainerStyle={pageStyle}
    />
  );
}

const styles = StyleSheet.create({normKey: {marginTop: spacing.small}});
