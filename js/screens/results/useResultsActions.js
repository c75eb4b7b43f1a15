import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {setOptionalGroups} from '../../state/tracingThunks';

/** Returns `{icon, label, onPress}` for the step that would give an n/a value, or null when the user has none. */
function findRemedy({reason, landmarkCodes}, actions, t) {
  const openLandmarks = actions.openLandmarks && (() => actions.openLandmarks(landmarkCodes));
  const placeLabelKey = landmarkCodes?.length > 1 ? 'placePoints' : 'placePoint';
  const placement = {icon: 'crosshairs', labelKey: placeLabelKey, onPress: openLandmarks};
  const remedy = {
    missing: placement,
    notVisible: placement,
    degenerate: {icon: 'crosshairs-question', labelKey: 'checkPoints', onPress: openLandmarks},
    uncalibrated: {icon: 'ruler', labelKey: 'calibrate', onPress: actions.openCalibration},
    headPosition: {icon: 'head-outline', labelKey: 'headPosition', onPress: actions.openPatientEditor},
    needsInput: {icon: 'keyboard-outline', labelKey: 'enterValue', onPress: actions.editTypedValues},
  }[reason];
  return remedy?.onPress
    ? {icon: remedy.icon, label: t(`results.remedies.${remedy.labelKey}`), onPress: remedy.onPress}
    : null;
}

/** Returns the screen's actions. An action that the user may not take on these `results` is null. */
export function useResultsActions(results, onEditTypedValues) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useMemo(() => {
    const {patient, system, tracing, measurementCase, isReference, canTrace, canEditPatient} = results;
    const patientId = patient.id;
    const params = {patientId, systemId: system.id};
    const allowIf = (isAllowed, action) => (isAllowed ? action : null);
    const openLandmarks = (codes) => {
      const extraLandmarkCodes = codes.filter((code) => !tracing.landmarkCodes.includes(code));
      navigation.popTo('tracing', {...params, landmarkCode: codes[0], extraLandmarkCodes});
    };
    const addOptionalGroup = (groupId) => {
      const {landmarkCodes} = system.optionalGroups.find((group) => group.id === groupId);
      const optionalGroupIds = [...new Set([...tracing.optionalGroupIds, groupId])];
      dispatch(setOptionalGroups({...params, optionalGroupIds}));
      navigation.popTo('tracing', {
        ...params,
        landmarkCode: landmarkCodes.find((code) => !measurementCase.points[code]),
      });
    };
    const canCompare = patient.isSample && !isReference && tracing.status === 'complete';
    const outlineGroup = system.optionalGroups.find((group) => group.id === 'outline');
    const isOutlineTraced = outlineGroup.landmarkCodes.every((code) => measurementCase.points[code]);
    const actions = {
      openTracing: allowIf(canTrace, () => navigation.popTo('tracing', params)),
      openLandmarks: allowIf(canTrace, openLandmarks),
      addOptionalGroup: allowIf(canTrace, addOptionalGroup),
      traceOutline: allowIf(canTrace && !isOutlineTraced, () => addOptionalGroup(outlineGroup.id)),
      editTypedValues: allowIf(canTrace, onEditTypedValues),
      openCalibration: allowIf(canEditPatient, () => navigation.navigate('calibration', {patientId})),
      openPatientEditor: allowIf(canEditPatient, () => navigation.navigate('patientEditor', {patientId})),
      openComparison: allowIf(canCompare, () => navigation.navigate('comparison', params)),
      openSystemEditor: allowIf(system.isProvisional, () => navigation.navigate('blumEditor')),
      openReference: () => navigation.navigate('systemReference', params),
      openGlossaryEntry: (code) => navigation.navigate('landmark', {code}),
      openVto: () => navigation.navigate('vto', {...params, isReference}),
      openExport: () => navigation.navigate('export', {...params, isReference}),
    };
    return {...actions, getRemedy: (unavailable) => (unavailable ? findRemedy(unavailable, actions, t) : null)};
  }, [results, onEditTypedValues, dispatch, navigation, t]);
}
