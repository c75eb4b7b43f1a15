import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {CaseworkFallback} from '../../components/CaseworkFallback';
import {Screen} from '../../components/Screen';
import {useLayout} from '../../hooks/useLayout';
import {selectPatient} from '../../state/patientSelectors';
import {selectSystem} from '../../state/tracingSelectors';
import {useCasework} from '../hooks/useCasework';
import {useResults} from '../hooks/useResults';
import {MeasurementSheet} from './details/MeasurementSheet';
import {TypedValuesDialog} from './details/TypedValuesDialog';
import {LandscapePhoneLayout} from './LandscapePhoneLayout';
import {PhoneLayout} from './PhoneLayout';
import {TabletLayout} from './TabletLayout';
import {useResultsActions} from './useResultsActions';
import {useResultsView} from './useResultsView';

const LOADING_BLOCK_HEIGHTS = [44, 112, 52, 52, 52, 52];

function LoadedResults({params}) {
  const {isTablet, isLandscape} = useLayout();
  const isFocused = useIsFocused();
  const [isTyping, setIsTyping] = useState(false);
  const results = useResults(params);
  const actions = useResultsActions(
    results,
    useCallback(() => setIsTyping(true), []),
  );
  const view = useResultsView(results);
  const PhoneSizedLayout = isLandscape ? LandscapePhoneLayout : PhoneLayout;
  const Layout = isTablet ? TabletLayout : PhoneSizedLayout;
  // The sheet is a native modal, which would cover a pushed screen or the dialog; it returns when they close.
  const isSheetVisible = view.areDetailsOpen && isFocused && !isTyping;
  return (
    <>
      <Layout results={results} actions={actions} view={view} />
      {isSheetVisible && (
        <MeasurementSheet results={results} actions={actions} view={view} isDrawingInView={Layout !== PhoneLayout} />
      )}
      {isTyping && <TypedValuesDialog results={results} onClose={() => setIsTyping(false)} />}
    </>
  );
}

export function ResultsScreen({route: {params}}) {
  const {patientId, systemId} = params;
  const patient = useSelector((state) => selectPatient(state, patientId));
  const system = useSelector((state) => selectSystem(state, systemId));
  const casework = useCasework(patientId);
  if (!patient) {
    return null;
  }
  if (casework.status === 'ready') {
    return <LoadedResults params={params} />;
  }
  return (
    <Screen testID="resultsScreen">
      <AppBar title={system.name} subtitle={patient.label} />
      <CaseworkFallback casework={casework} blockHeights={LOADING_BLOCK_HEIGHTS} />
    </Screen>
  );
}
