import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';
import {SelectionHeader, StepButtons} from './SelectionHeader';

const TEXT_HEIGHT = 66;

/**
 * The tablet's note on the selected measurement, or on the system while none is selected. Under the drawing its height
 * is fixed, so that a new selection does not resize the drawing. `isCard` fills the column beside the drawing.
 */
export function SelectionPanel({system, view, isCard, bottomPadding = 0}) {
  const row = view.selectedRow;
  const meaning = row?.meaning?.replace(/\.?$/, '.');
  const systemText = isCard ? system.reference.purpose[0] : system.tagline;
  return (
    <View style={[styles.panel, isCard && styles.card, {paddingBottom: bottomPadding}]}>
      <SelectionHeader view={view} hasStepButtons={!isCard} style={!isCard && styles.wideMargins} />
      <ScrollView
        key={view.selectedId}
        style={!isCard && styles.fixedText}
        contentContainerStyle={[styles.text, !isCard && styles.wideMargins]}>
        <AppText maxFontSizeMultiplier={1.3}>
          {row ? [row.definition, meaning].filter(Boolean).join(' ') : systemText}
        </AppText>
      </ScrollView>
      {isCard && <StepButtons onStep={view.stepSelection} style={styles.cardButtons} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.tiny,
    backgroundColor: colors.darkSurface,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  card: {
    flex: 1,
    margin: spacing.medium,
    marginTop: 0,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  cardButtons: {alignSelf: 'flex-end', margin: spacing.medium, marginTop: 0},
  wideMargins: {paddingHorizontal: spacing.huge},
  fixedText: {height: TEXT_HEIGHT, flexGrow: 0},
  text: {paddingHorizontal: spacing.large, paddingBottom: spacing.medium},
});
