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

/**
 * What floats above the radiograph: a notice, and a tablet's legend or the controls that a tablet has on its rail. A
 * phone's legend is in the panel, because a disc can reach every part of its viewer.
 */
export function ViewerOverlay({editor, isMirrored, actions}) {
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
        {isTablet ? (
          <Legend isFloating />
        ) : (
          <PhoneControls onListScenarios={actions.listScenarios} onFit={actions.fitFace} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'space-between', padding: spacing.small, pointerEvents: 'box-none'},
  top: {alignItems: 'center', pointerEvents: 'box-none'},
  // Behind the mandible, where they hide the least.
  bottom: {alignItems: 'flex-start', pointerEvents: 'box-none'},
  mirrored: {alignItems: 'flex-end'},
  controls: {flexDirection: 'column'},
});
