import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {SEGMENT_IDS} from '../../../core/vto/moves';
import {useLayout} from '../../../hooks/useLayout';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';
import {usePanelLayout} from '../usePanelLayout';

const SegmentTab = memo(function SegmentTab({segment, isSelected, isMoved, onSelect}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const {isNarrow} = usePanelLayout();
  const color = isSelected ? 'onSelectedContainer' : 'textPrimary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      pressedColor={color}
      onPress={() => onSelect(segment)}
      style={[
        styles.tab,
        segment === 'mandible' && styles.wide,
        hasLargeText && styles.large,
        isSelected && styles.selected,
      ]}>
      <AppText
        variant={isNarrow ? 'caption' : 'small'}
        weight={isSelected ? 600 : 500}
        color={color}
        maxFontSizeMultiplier={1.6}
        style={styles.label}>
        {t(`vto.segments.${segment}`)}
      </AppText>
      {isMoved && <View style={styles.dot} />}
    </Touchable>
  );
});

/** Selects one of the five segments. A dot marks those that have a move of their own in `moves`. */
export function SegmentTabs({selectedSegment, moves, onSelect}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  return (
    <View role="tablist" aria-label={t('vto.segmentsLabel')} style={[styles.tabs, hasLargeText && styles.wrapped]}>
      {SEGMENT_IDS.map((segment) => (
        <SegmentTab
          key={segment}
          segment={segment}
          isSelected={segment === selectedSegment}
          isMoved={moves.some((move) => move.segment === segment)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', gap: 5, marginBottom: 2},
  wrapped: {flexWrap: 'wrap'},
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 2,
    paddingVertical: spacing.tiny,
    borderRadius: radii.chip,
    backgroundColor: colors.darkSurfaceVariant,
  },
  wide: {flexGrow: 1.35},
  large: {flexBasis: '30%'},
  selected: {backgroundColor: colors.selectedContainer},
  label: {textAlign: 'center'},
  dot: {
    position: 'absolute',
    top: -3,
    right: -1,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.darkSurface,
    backgroundColor: colors.accent,
  },
});
