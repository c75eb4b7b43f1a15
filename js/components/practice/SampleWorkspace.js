import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLayout} from '../../hooks/useLayout';
import {SAMPLE_IMAGES} from '../../image/sampleImages';
import {ToneProvider} from '../../theme/ToneProvider';
import {AppBar} from '../AppBar';
import {IconButton} from '../IconButton';
import {ImageAdjustmentSheet} from '../viewer/ImageAdjustmentSheet';
import {RadiographViewer} from '../viewer/RadiographViewer';
import {useImageAdjustments} from '../viewer/useImageAdjustments';
import {ViewerControls} from '../viewer/ViewerControls';
import {useViewerInsets, ViewerLayout} from '../viewer/ViewerLayout';

// Below this width the scale bar moves above the footer, and the zoom controls omit a button to stay clear of it.
const NARROW_WIDTH = 360;
const FOOTER_HEIGHT = 48;

/**
 * A dark screen with the radiograph of `sample` and a `panel`. `status` trails the title; `notice` and `footer` float
 * on the image. `viewerProps` go to RadiographViewer, whose `focusRectangle` is shown again for each new `stepKey`.
 */
export function SampleWorkspace({
  sample,
  title,
  subtitle,
  isModal,
  status,
  notice,
  footer,
  panel,
  viewerProps,
  stepKey,
  testID,
}) {
  const {t} = useTranslation();
  const viewerRef = useRef(null);
  const [adjustments, setAdjustments] = useImageAdjustments();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const isNarrow = useLayout().width < NARROW_WIDTH;
  const bottomInset = useViewerInsets().bottom + (isNarrow && footer ? FOOTER_HEIGHT : 0);
  const showFocus = useEffectEvent(() => viewerRef.current?.showRectangle(viewerProps.focusRectangle));
  useEffect(() => {
    showFocus();
  }, [stepKey]);

  const appBar = (
    <AppBar title={title} subtitle={subtitle} maxLineCount={3} isModal={isModal}>
      {status}
      <IconButton icon="contrast-circle" label={t('tracing.viewer.adjust')} onPress={() => setIsAdjusting(true)} />
    </AppBar>
  );
  return (
    <ToneProvider tone="dark">
      <ViewerLayout testID={testID} appBar={appBar} panel={panel}>
        <RadiographViewer
          key={sample.id}
          ref={viewerRef}
          source={SAMPLE_IMAGES[sample.id].image}
          imageSize={sample}
          label={t('tracing.viewer.label', {name: sample.label})}
          mmPerPx={sample.mmPerPx}
          adjustments={adjustments}
          bottomInset={bottomInset}
          fillsViewport
          {...viewerProps}>
          <ViewerControls viewerRef={viewerRef} hasFitButton={!isNarrow} footer={footer}>
            {notice}
          </ViewerControls>
        </RadiographViewer>
      </ViewerLayout>
      <ImageAdjustmentSheet
        isVisible={isAdjusting}
        adjustments={adjustments}
        onChange={setAdjustments}
        onClose={() => setIsAdjusting(false)}
      />
    </ToneProvider>
  );
}
