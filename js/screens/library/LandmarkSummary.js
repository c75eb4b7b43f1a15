import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {LandmarkLinks} from '../../components/LandmarkLinks';
import {LinkChips} from '../../components/LinkChips';
import {SectionHeading} from '../../components/SectionHeading';
import {useLayout} from '../../hooks/useLayout';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {spacing} from '../../theme/spacing';
import {PointOverview, PointSketch} from './PointSketch';

const SKETCH_HEIGHT = {phone: 176, tablet: 260};

/** The sketch, name and definition of a glossary `entry`, with links to the `systems` that use it. */
export function LandmarkSummary({entry, systems}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sketchHeight = SKETCH_HEIGHT[useLayout().isTablet ? 'tablet' : 'phone'];
  const [size, measureProps] = useMeasuredSize();
  const sketchProps = size && {entry, width: (size.width - spacing.small) / 2, height: sketchHeight};
  const isOptionalIn = (system) => !entry.isConstructed && !system.requiredLandmarkCodes.includes(entry.code);
  const systemLinks = systems.map((system) => ({
    id: system.id,
    label: system.name,
    detail: isOptionalIn(system) && t('library.reference.optional'),
  }));

  return (
    <>
      <View {...measureProps} style={[styles.sketches, {height: sketchHeight}]}>
        {size && (
          <>
            <PointSketch {...sketchProps} label={t('library.landmark.closeUp', {name: entry.name})} />
            <PointOverview {...sketchProps} label={t('library.landmark.sketch', {name: entry.name})} />
          </>
        )}
      </View>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5} style={styles.name}>
          {entry.name}
        </AppText>
        <Badge label={entry.code} color="textPrimary" backgroundColor="highlight" />
      </View>
      <AppText style={styles.description}>{entry.description}</AppText>
      {entry.isConstructed && (
        <>
          <AppText variant="small" color="textSecondary" style={styles.hint}>
            {t('library.landmark.constructedHint')}
          </AppText>
          <SectionHeading title={t('library.landmark.builtFrom')} />
          <LandmarkLinks codes={entry.landmarkCodes} />
        </>
      )}
      {systems.length > 0 && (
        <>
          <SectionHeading title={t('library.landmark.systems')} />
          <LinkChips links={systemLinks} onOpen={(systemId) => navigation.push('systemReference', {systemId})} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sketches: {flexDirection: 'row', gap: spacing.small},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    marginTop: spacing.large,
  },
  name: {flexShrink: 1},
  description: {marginTop: spacing.tiny, lineHeight: 22},
  hint: {marginTop: spacing.tiny},
});
