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
import {localizeDecimals} from '../../core/format/formatNumber';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/spacing';
import {LandmarkSummary} from './LandmarkSummary';

function MeasurementRow({measurement: {id, name, definition}}) {
  const {decimalSeparator} = useFormat();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<MeasurementSketch measurementId={id} size={72} />}
        title={name}
        subtitle={localizeDecimals(definition, decimalSeparator)}
        style={styles.row}
      />
    </Card>
  );
}

const renderMeasurement = ({item}) => <MeasurementRow measurement={item} />;

/** A measurement of few landmarks uses the point most directly, so it comes first. */
const sortByLandmarkCount = (measurements) =>
  [...measurements].sort((first, second) => first.landmarkCodes.length - second.landmarkCodes.length);

/** Explains the placed or constructed point `code`, and lists the systems and measurements that use it. */
export function LandmarkPage({code}) {
  const {t} = useTranslation();
  const pageStyle = usePageStyle();
  const {measurements, systems} = useMemo(() => findPointUses(code), [code]);
  const sortedMeasurements = useMemo(() => sortByLandmarkCount(measurements), [measurements]);
  return (
    <FlatList
      data={sortedMeasurements}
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
