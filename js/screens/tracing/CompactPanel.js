import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../hooks/useLayout';
import {radii, spacing} from '../../theme/spacing';
import {CompletionSummary} from './CompletionSummary';
import {LiveValues} from './LiveValues';
import {ProgressSegments} from './ProgressSegments';
import {NotVisibleButton, PromptButtons} from './PromptButtons';
import {PromptSketch} from './PromptSketch';
import {PromptText} from './PromptText';

const NARROW_WIDTH = 360;
const MAX_CARD_SCALE = 1.4;
const SIZES = {
  narrow: {sketchSize: 72, cardHeight: 112, valueCount: 1},
  phone: {sketchSize: 112, cardHeight: 124, valueCount: 2},
  tablet: {sketchSize: 148, cardHeight: 148, valueCount: 4},
};

function ResultsLink({session}) {
  const {t} = useTranslation();
  return (
    <Touchable onPress={session.openResults} pressedColor="primary" style={styles.link}>
      <AppText variant="small" weight={600} color="primary" maxFontSizeMultiplier={1.2}>
        {t(session.isComplete ? 'tracing.actions.results' : 'tracing.actions.previewResults')}
      </AppText>
    </Touchable>
  );
}

/** The prompt panel of phones and upright tablets. Its height is the same for every prompt, so the image stays still. */
export function CompactPanel({session, onOpenList}) {
  const {t} = useTranslation();
  const {width, isTablet, isLandscape, fontScale, margin} = useLayout();
  const isNarrow = isLandscape || width < NARROW_WIDTH;
  const {sketchSize, cardHeight, valueCount} = isTablet ? SIZES.tablet : SIZES[isNarrow ? 'narrow' : 'phone'];
  const {code, canTrace} = session;
  const cardStyle = isLandscape ? styles.fill : {height: cardHeight * Math.min(Math.max(fontScale, 1), MAX_CARD_SCALE)};
  return (
    <View style={[styles.panel, isLandscape && styles.fill, {paddingHorizontal: margin}]}>
      <ProgressSegments session={session} />
      <View style={[styles.card, cardStyle]}>
        {code !== null && <PromptSketch session={session} width={sketchSize} height={sketchSize} />}
        <ScrollView key={code} persistentScrollbar style={styles.fill}>
          {code === null ? (
            <CompletionSummary session={session} />
          ) : (
            <PromptText session={session} isRoomy={isTablet} />
          )}
        </ScrollView>
      </View>
      <View style={[styles.valueRow, isTablet && styles.tabletValueRow]}>
        <IconButton
          icon="format-list-checks"
          size={22}
          label={t('tracing.list.title')}
          isFilled
          onPress={onOpenList}
          style={styles.listButton}
        />
        <View style={styles.fill}>
          <LiveValues session={session} count={valueCount} isRoomy={isTablet} />
        </View>
        {isTablet && code !== null && canTrace && <NotVisibleButton session={session} />}
        {!isTablet && code !== null && <ResultsLink session={session} />}
      </View>
      {!isTablet && <PromptButtons session={session} isNarrow={isNarrow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, gap: spacing.small, paddingTop: spacing.tiny},
  fill: {flex: 1},
  card: {flexDirection: 'row', flexShrink: 1, gap: 14, marginTop: spacing.tiny},
  valueRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  tabletValueRow: {marginTop: spacing.small},
  listButton: {width: 48},
  link: {
    justifyContent: 'center',
    marginHorizontal: -spacing.small,
    paddingHorizontal: spacing.small,
    borderRadius: radii.pill,
  },
});
