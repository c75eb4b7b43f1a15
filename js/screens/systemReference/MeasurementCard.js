import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {LandmarkLinks} from '../../components/LandmarkLinks';
import {MeasurementSketch} from '../../components/MeasurementSketch';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {NormFigures, NormNotes, NormTables} from './Norms';

function LabeledText({label, text}) {
  return (
    <AppText variant="small" color="textSecondary">
      <AppText variant="small" weight={600}>{`${label} `}</AppText>
      {text}
    </AppText>
  );
}

function MeasurementDetails({measurement: {high, low, note, norms, landmarkCodes}}) {
  const {t} = useTranslation();
  const sourceTexts = [...new Set(norms.map(({sourceText}) => sourceText).filter(Boolean))];
  const textsByLabel = {high, low, note, source: sourceTexts.join('; ')};
  return (
    <View style={styles.details}>
      {Object.entries(textsByLabel).map(
        ([label, text]) =>
          Boolean(text) && <LabeledText key={label} label={t(`library.reference.${label}`)} text={text} />,
      )}
      <LandmarkLinks codes={landmarkCodes} />
    </View>
  );
}

/** A measurement's drawing, definition and norms. Pressing it shows its meaning, sources and landmarks. */
export const MeasurementCard = memo(function MeasurementCard({measurement}) {
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isStacked = hasLargeText && !isTablet;
  const isNarrow = !isTablet && !isLandscape;
  const hasWideFigures = isNarrow && measurement.norms.filter(({scaledText}) => scaledText).length > 1;
  return (
    <Card testID={`measurement-${measurement.measurementId}`} style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.summary, isStacked && styles.stackedSummary]}>
        <MeasurementSketch measurementId={measurement.measurementId} size={isTablet ? 120 : 92} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="label" style={styles.title}>
              {measurement.name}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
          </View>
          <AppText variant="small" color="textSecondary">
            {measurement.definition}
          </AppText>
          {!hasWideFigures && <NormFigures norms={measurement.norms} />}
        </View>
      </Touchable>
      {hasWideFigures && <NormFigures norms={measurement.norms} style={styles.wideFigures} />}
      <NormTables norms={measurement.norms} />
      <NormNotes norms={measurement.norms} />
      {isExpanded && <MeasurementDetails measurement={measurement} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {marginBottom: spacing.small},
  summary: {flexDirection: 'row', gap: spacing.medium, padding: 10},
  stackedSummary: {flexDirection: 'column'},
  texts: {flexGrow: 1, flexShrink: 1, gap: 2},
  titleRow: {flexDirection: 'row', gap: spacing.tiny},
  title: {flex: 1},
  wideFigures: {marginTop: 0, paddingHorizontal: spacing.medium, paddingBottom: 10},
  details: {gap: 6, padding: spacing.medium, borderTopWidth: 1, borderColor: colors.divider},
});
