import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {FloatingPill} from '../../../components/viewer/FloatingPill';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {Legend} from './Legend';
import {VtoNotice} from './VtoNotice';

const PhoneControls = memo(function PhoneControls({onListScenarios, onFit}) {
  const {t} = useTranslation();
  return (
    <FloatingPill style={styles.controls}>
      <IconButton icon="folder-outline" size={20} label={t('vto.actions.scenarios')} onPress={onListScenarios} />
      <IconButton icon="fit-to-screen-outline" size={20} label={t('vto.actions.fit')} onPress={onFit} />
    </FloatingPill>
  );
});

/** What floats above the radiograph: a notice, the legend, and on a phone the controls that a tablet has on its rail. */
export function ViewerOverlay({editor, hasLegend, isMirrored, actions}) {
  const insets = useSafeAreaInsets();
  const {isTablet, isLandscape} = useLayout();
  const insetStyle = isLandscape && {top: insets.top, right: isTablet ? 0 : insets.right, bottom: insets.bottom};
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, insetStyle]}>
      {/* A live region must exist before its content does, or a screen reader may not speak it. */}
      <View aria-live="polite" collapsable={false} testID="vtoNotices" style={styles.top}>
        {editor.notice && (
          <VtoNotice
            notice={editor.notice}
            onUndoReset={editor.undoReset}
            onExport={actions.exportScenario}
            onDismiss={editor.dismissNotice}
          />
        )}
      </View>
      <View style={[styles.bottom, isMirrored && styles.mirrored]}>
        {!isTablet && <PhoneControls onListScenarios={actions.listScenarios} onFit={actions.fitFace} />}
        {hasLegend && <Legend />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'space-between', padding: spacing.small, pointerEvents: 'box-none'},
  top: {alignItems: 'center', pointerEvents: 'box-none'},
  // Behind the mandible, where they hide the least.
  bottom: {alignItems: 'flex-start', gap: spacing.tiny, pointerEvents: 'box-none'},
  mirrored: {alignItems: 'flex-end'},
  controls: {flexDirection: 'column'},
});
