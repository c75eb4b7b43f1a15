import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {FlagLabel} from '../../../components/results/FlagLabel';
import {describeComparison, describeRow} from '../../../components/results/rowTexts';
import {Touchable} from '../../../components/Touchable';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {radii, spacing} from '../../../theme/spacing';
import {typography} from '../../../theme/typography';

// The header shares a fixed height with the drawing and the chart; the details sheet has the same text at full size.
const TEXT_PROPS = {maxFontSizeMultiplier: 1.3};
// A longer title uses a smaller type, since a second line would change the header's height.
const MAX_LARGE_TITLE_LENGTH = 19;

function SelectedMeasurement({row, onOpen}) {
  const {t} = useTranslation();
  const title = `${row.shortName} ${row.valueText}`;
  return (
    <Touchable
      testID={`selection-${row.measurementId}`}
      accessibilityHint={t('results.details.open', {name: row.shortName})}
      onPress={() => onOpen(row.measurementId)}
      style={styles.texts}>
      <AppText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'label' : 'heading'}
        isTabular
        style={styles.title}
        {...TEXT_PROPS}>
        {title}
      </AppText>
      <View style={styles.line}>
        <FlagLabel flag={row.flag} variant="small" {...TEXT_PROPS} />
        <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.norm} {...TEXT_PROPS}>
          {describeComparison(row, t)}
        </AppText>
        <Icon name="information-outline" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

/** Names the selected measurement and opens its details, or says how to select one. */
function SelectionTitle({view}) {
  const {t} = useTranslation();
  if (view.selectedRow) {
    return <SelectedMeasurement row={view.selectedRow} onOpen={view.openDetails} />;
  }
  const hasValues = view.stepSelection !== null;
  return (
    <View style={styles.texts}>
      <AppText variant="heading" {...TEXT_PROPS}>
        {t(hasValues ? 'results.diagram.overviewTitle' : 'results.diagram.emptyTitle')}
      </AppText>
      <AppText variant="small" color="textSecondary" {...TEXT_PROPS}>
        {t(hasValues ? 'results.diagram.overviewHint' : 'results.diagram.emptyHint')}
      </AppText>
    </View>
  );
}

/** The two arrows that step through the measurements. */
export function StepButtons({onStep, style}) {
  const {t} = useTranslation();
  const renderArrow = (step, icon, label) => (
    <IconButton isFilled icon={icon} label={label} disabled={!onStep} onPress={() => onStep(step)} />
  );
  return (
    <View style={[styles.line, style]}>
      {renderArrow(-1, 'chevron-up', t('results.diagram.previous'))}
      {renderArrow(1, 'chevron-down', t('results.diagram.next'))}
    </View>
  );
}

export function SelectionHeader({view, hasStepButtons = true, style}) {
  const {t} = useTranslation();
  useAnnouncement(view.selectedRow && describeRow(view.selectedRow, t));
  return (
    <View aria-live="polite" style={[styles.header, style]}>
      <SelectionTitle view={view} />
      {hasStepButtons && <StepButtons onStep={view.stepSelection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  texts: {flex: 1, justifyContent: 'center', borderRadius: radii.label},
  title: {lineHeight: typography.heading.lineHeight},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  norm: {flexShrink: 1},
});
