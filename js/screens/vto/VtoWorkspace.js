import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {compareMoves} from '../../catalog/vto';
import {getSegmentRectangle} from '../../core/vto/handles';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {ToneProvider} from '../../theme/ToneProvider';
import {MoveControls} from './panel/MoveControls';
import {ValueEntry} from './panel/ValueEntry';
import {DiscardDialog, ScenarioModals} from './scenarios/ScenarioModals';
import {useVtoEditor} from './useVtoEditor';
import {Legend} from './viewer/Legend';
import {ViewerOverlay} from './viewer/ViewerOverlay';
import {VtoViewer} from './viewer/VtoViewer';
import {VtoLayout} from './VtoLayout';
import {VtoAppBar, VtoRail, VtoTitle} from './VtoToolbars';

/** The VTO of a tracing that has an outline. `data` comes from useVtoData. */
export function VtoWorkspace({data, initialScenarioId}) {
  const {patient, system, analysis, outline, isViewOnly, remedies} = data;
  const navigation = useNavigation();
  const {isTablet} = useLayout();
  const {decimalSeparator} = useFormat();
  const viewerRef = useRef(null);
  const [modal, setModal] = useState(null);
  const [typedField, setTypedField] = useState(null);
  const editor = useVtoEditor(data, initialScenarioId);
  const {setup, moves, shownMoves, selectedSegment, focusedSegment} = editor;
  const leaveGuard = useLeaveGuard(editor.hasUnsavedMoves);
  const comparison = useMemo(
    () => compareMoves({system, analysis, setup}, shownMoves, {decimalSeparator}),
    [system, analysis, setup, shownMoves, decimalSeparator],
  );
  const focusRectangle = useMemo(
    () => getSegmentRectangle({outline, setup}, focusedSegment),
    [outline, setup, focusedSegment],
  );

  const fitFace = useCallback(
    () => viewerRef.current.showRectangle(getSegmentRectangle({outline, setup}, 'mandible')),
    [outline, setup],
  );
  const listScenarios = useCallback(() => setModal({type: 'list'}), []);
  const openExport = (scenario) => navigation.navigate('export', {...data.target, scenarioId: scenario.id});
  const actions = {
    fitFace,
    listScenarios,
    saveScenario: () => setModal({type: 'save'}),
    exportScenario: () =>
      editor.hasUnsavedMoves ? setModal({type: 'saveAndExport'}) : openExport(editor.openScenario),
  };
  const toolbarProps = {editor, isViewOnly, actions};

  return (
    <ToneProvider tone="dark">
      <VtoLayout
        header={isTablet ? <VtoTitle editor={editor} subtitle={data.subtitle} /> : <VtoAppBar {...toolbarProps} />}
        rail={isTablet && <VtoRail {...toolbarProps} />}
        controls={
          <MoveControls onType={setTypedField} {...{editor, comparison, isViewOnly, remedies}}>
            {!isTablet && <Legend />}
          </MoveControls>
        }
        rows={comparison.rows}>
        <VtoViewer
          {...{viewerRef, patient, outline, setup, moves, selectedSegment, focusRectangle}}
          onPreview={editor.reportPreview}
          onEdit={editor.applyEdit}
          onSelect={editor.selectSegment}
        />
        <ViewerOverlay isMirrored={setup.axis?.rotationSign === 1} {...{editor, actions}} />
      </VtoLayout>
      {typedField && (
        <ValueEntry
          segment={selectedSegment}
          field={typedField}
          value={comparison.placements[selectedSegment].move[typedField]}
          onSubmit={editor.setField}
          onClose={() => setTypedField(null)}
        />
      )}
      {modal && <ScenarioModals onExport={openExport} {...{modal, setModal, data, editor}} />}
      {leaveGuard.isAsking && <DiscardDialog guard={leaveGuard} />}
    </ToneProvider>
  );
}
