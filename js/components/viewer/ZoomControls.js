import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../IconButton';
import {FloatingPill} from './FloatingPill';

const ZOOM_FACTOR = 2;

/** The one-finger alternative to a pinch. `viewerRef` is the ref of a RadiographViewer. */
export function ZoomControls({viewerRef, hasFitButton = true, style}) {
  const {t} = useTranslation();
  const zoomIn = () => viewerRef.current.zoomBy(ZOOM_FACTOR);
  const zoomOut = () => viewerRef.current.zoomBy(1 / ZOOM_FACTOR);
  const fitImage = () => viewerRef.current.showRectangle();
  return (
    <FloatingPill style={[styles.column, style]}>
      <IconButton icon="plus" size={20} label={t('tracing.viewer.zoomIn')} onPress={zoomIn} />
      <IconButton icon="minus" size={20} label={t('tracing.viewer.zoomOut')} onPress={zoomOut} />
      {hasFitButton && (
        <IconButton icon="fit-to-screen-outline" size={20} label={t('tracing.viewer.fit')} onPress={fitImage} />
      )}
    </FloatingPill>
  );
}

const styles = StyleSheet.create({column: {flexDirection: 'column'}});
