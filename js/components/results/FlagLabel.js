import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {buildMark, getMarkColorRole, hasMark} from '../../core/diagram/marks';
import {useLayout} from '../../hooks/useLayout';
import {usePalette} from '../../theme/ToneProvider';
import {AppText} from '../AppText';
import {ShapeCanvas} from '../ShapeCanvas';

/** The shape of a flag (normal, above, below) or a vote (high, neutral, low). Any other `kind` draws nothing. */
export const FlagMark = memo(function FlagMark({kind}) {
  const palette = usePalette();
  const size = useLayout().hasLargeText ? 13 : 9;
  const shapes = useMemo(
    () => (hasMark(kind) ? [buildMark(kind, {center: {x: size / 2, y: size / 2}, size, palette})] : null),
    [kind, size, palette],
  );
  return shapes && <ShapeCanvas shapes={shapes} width={size} height={size} />;
});

function FlagWord({flag}) {
  return useTranslation().t(`results.flags.${flag}`);
}

/** A flag or vote as shape, word and colour together. `label` replaces the flag's word; a vote needs one. */
export function FlagLabel({flag, label, variant = 'caption', style, ...textProps}) {
  if (!hasMark(flag)) {
    return null;
  }
  return (
    <View style={[styles.row, style]}>
      <FlagMark kind={flag} />
      <AppText variant={variant} weight={600} color={getMarkColorRole(flag)} style={styles.label} {...textProps}>
        {label ?? <FlagWord flag={flag} />}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 5},
  label: {flexShrink: 1},
});
