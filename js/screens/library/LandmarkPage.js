import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {findPointUses, getGlossaryEntry} from '../../catalog/glossary';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {MeasurementSketch} from '../../components/MeasurementSketch';
import {usePageStyle} from '../../components/ScrollContent';
import {SectionHeading} from '../../components/SectionHeading';
import {spacing} from '../../theme/spacing';
import {LandmarkSummary} from './LandmarkSummary';

function renderMeasurement({item: {id, name, definition}}) {
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<MeasurementSketch measurementId={id} size={72} />}
        title={name}
        subtitle={definition}
        style={styles.row}
      />
    </Card>
  );
}

/** Explains the placed or constructed point `code`, and lists the systems and measurements that use it. */
export function LandmarkPage({code}) {
  const {t} = useTranslation();
  const pageStyle = usePageStyle();
  const {measurements, systems} = useMemo(() => findPointUses(code), [code]);
  return (
    <FlatList
      data={measurements}
      renderItem={renderMeasurement}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={pageStyle}
      ListHeaderComponent={
        <>
          <LandmarkSummary entry={getGlossaryEntry(code)} systems={systems} />
          <SectionHeading title={t('library.landmark.measurements')} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="vector-curve"
          title={t('library.landmark.noMeasurementsTitle')}
          message={t('library.landmark.noMeasurementsMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({card: {marginBottom: spacing.small}, row: {padding: spacing.small}});
