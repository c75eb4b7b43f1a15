import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlagMark} from '../../../components/results/FlagLabel';
import {getComparisonRowName} from '../../../components/vto/vtoTexts';
import {colors} from '../../../theme/colors';
import {spacing} from '../../../theme/spacing';

const SHOWN_ROW_COUNT = 3;
const TEXT_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: 1.3};

/** Repeats the first values of the comparison `rows` above the controls, for windows where the table is out of sight. */
export function ValueStrip({rows}) {
  const {t} = useTranslation();
  const shownRows = rows.filter(({after}) => after).slice(0, SHOWN_ROW_COUNT);
  return (
    <View aria-hidden style={styles.strip}>
      {shownRows.map((row) => (
        <View key={row.id} style={styles.cell}>
          <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
            {getComparisonRowName(row, t)}
          </AppText>
          <View style={styles.value}>
            <AppText variant="label" isTabular {...TEXT_PROPS}>
              {row.after.valueText}
            </AppText>
            <FlagMark kind={row.after.flag} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: spacing.small,
    marginHorizontal: spacing.large,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.darkDivider,
  },
  cell: {flexGrow: 1, flexShrink: 1},
  value: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
