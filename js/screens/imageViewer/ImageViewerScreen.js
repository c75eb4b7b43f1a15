import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ImageAdjustmentSheet} from '../../components/viewer/ImageAdjustmentSheet';
import {RadiographViewer} from '../../components/viewer/RadiographViewer';
import {useImageAdjustments} from '../../components/viewer/useImageAdjustments';
import {ZoomControls} from '../../components/viewer/ZoomControls';
import {usePatientText} from '../../hooks/usePatientText';
import {getImageSource} from '../../image/getImageSource';
import {selectPatient} from '../../state/patientSelectors';
import {spacing} from '../../theme/spacing';

export function ImageViewerScreen({route}) {
  const {t} = useTranslation();
  const {describePatient} = usePatientText();
  const insets = useSafeAreaInsets();
  const viewerRef = useRef(null);
  const patient = useSelector((state) => selectPatient(state, route.params.patientId));
  const source = useMemo(() => patient && getImageSource(patient), [patient]);
  const [adjustments, setAdjustments] = useImageAdjustments();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!patient) {
    return null;
  }
  return (
    <Screen tone="dark" testID="imageViewerScreen">
      <AppBar isModal title={patient.label} subtitle={describePatient(patient)}>
        <IconButton icon="contrast-circle" label={t('tracing.viewer.adjust')} onPress={() => setIsSheetVisible(true)} />
      </AppBar>
      <RadiographViewer
        ref={viewerRef}
        source={source}
        imageSize={patient}
        label={t('tracing.viewer.label', {name: patient.label})}
        mmPerPx={patient.mmPerPx}
        adjustments={adjustments}
        bottomInset={insets.bottom}>
        <ZoomControls viewerRef={viewerRef} style={[styles.zoom, {bottom: insets.bottom + spacing.medium}]} />
      </RadiographViewer>
      <ImageAdjustmentSheet
        isVisible={isSheetVisible}
        adjustments={adjustments}
        onChange={setAdjustments}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({zoom: {position: 'absolute', left: spacing.medium, flexDirection: 'row'}});
