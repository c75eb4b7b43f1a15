import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {typography} from '../../../theme/typography';

const MAX_FONT_SCALE = 1.3;

/** Without a norm the header above already shows the meaning, so the line gives the measurement's full name. */
function describeMeaning({norm, meaning, name}) {
  return norm && meaning ? meaning : name;
}

/** A phone's line on the selected `row`, or on the system while none is selected. Its height ignores the text. */
export function MeaningLine({system, row}) {
  const {fontScale, hasLargeText} = useLayout();
  const lineCount = hasLargeText ? 2 : 1;
  const minHeight = lineCount * typography.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <AppText
      variant="caption"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.line, {minHeight}]}>
      {row ? describeMeaning(row) : system.tagline}
    </AppText>
  );
}

const styles = StyleSheet.create({line: {marginTop: -6, marginBottom: spacing.small, marginHorizontal: spacing.large}});
