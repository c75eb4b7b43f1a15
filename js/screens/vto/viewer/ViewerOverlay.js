import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {FloatingPill} from '../../../components/viewer/FloatingPill';
import {getComparisonRowName} from '../../../components/vto/vtoTexts';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {Legend} from './Legend';
import {VtoNotice} from './VtoNotice';

// In a lower window the table is out of sight until the panel is scrolled.
const MIN_HEIGHT_FOR_TABLE = 720;
const READOUT_ROW_COUNT = 3;

function Readout({rows}) {
  const {t} = useTranslation();
  return (
    <FloatingPill aria-hidden style={styles.readout}>
      {rows.map((row) => (
        <View key={row.id} style={styles.readoutValue}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {getComparisonRowName(row, t)}
          </AppText>
          <AppText variant="small" weight={600} isTabular numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {row.after.valueText}
          </AppText>
        </View>
      ))}
    </FloatingPill>
  );
}

/** What floats above the radiograph: a notice or the first changed values, the legend, and on a phone two controls. */
export function ViewerOverlay({editor, comparison, isMirrored, actions}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {height, isTablet, isLandscape, hasLargeText} = useLayout();
  const isShort = height < MIN_HEIGHT_FOR_TABLE;
  const changedRows = comparison.rows.filter(({status}) => status === 'changed').slice(0, READOUT_ROW_COUNT);
  const hasReadout = (isShort || hasLargeText) && changedRows.length > 0;
  const insetStyle = isLandscape && {top: insets.top, right: isTablet ? 0 : insets.right, bottom: insets.bottom};
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, insetStyle]}>
      <View style={styles.top}>
        {editor.notice && (
          <VtoNotice
            notice={editor.notice}
            onUndoReset={editor.undoReset}
            onExport={actions.exportScenario}
            onDismiss={editor.dismissNotice}
          />
        )}
        {!editor.notice && hasReadout && <Readout rows={changedRows} />}
      </View>
      <View style={[styles.bottom, isMirrored && styles.mirrored]}>
        {isShort && !isLandscape ? <View /> : <Legend />}
        {!isTablet && (
          <FloatingPill style={styles.controls}>
            <IconButton
              icon="folder-outline"
              size={20}
              label={t('vto.actions.scenarios')}
              onPress={actions.listScenarios}
            />
            <IconButton icon="fit-to-screen-outline" size={20} label={t('vto.actions.fit')} onPress={actions.fitFace} />
          </FloatingPill>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'space-between', padding: spacing.small, pointerEvents: 'box-none'},
  top: {alignItems: 'center', pointerEvents: 'box-none'},
  bottom: {flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', pointerEvents: 'box-none'},
  mirrored: {flexDirection: 'row-reverse'},
  controls: {flexDirection: 'column'},
  readout: {gap: spacing.large, paddingHorizontal: spacing.large, paddingVertical: 2, pointerEvents: 'none'},
  readoutValue: {flexShrink: 1},
});
