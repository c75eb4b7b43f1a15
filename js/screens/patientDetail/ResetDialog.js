import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ToggleRow} from '../../components/ToggleRow';
import {selectSharingSystemIds, selectSystem} from '../../state/tracingSelectors';
import {resetTracing} from '../../state/tracingThunks';

/** Confirms the reset of a tracing. Points that other analyses use are kept unless the user says otherwise. */
export function ResetDialog({patientId, systemId, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const system = useSelector((state) => selectSystem(state, systemId));
  const sharingNames = useSelector(
    (state) => selectSharingSystemIds(state, patientId, systemId).map((id) => selectSystem(state, id).name),
    shallowEqual,
  );
  const [keepSharedPoints, setKeepSharedPoints] = useState(true);
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function confirmReset() {
    setIsBusy(true);
    const {error} = await dispatch(resetTracing({patientId, systemId, keepSharedPoints}));
    if (error) {
      setErrorCode(error.code);
      setIsBusy(false);
    } else {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      isBusy={isBusy}
      title={t('patients.detail.resetTitle', {system: system.name})}
      message={t('patients.detail.resetMessage')}
      confirmLabel={t('common.reset')}
      onConfirm={confirmReset}
      onCancel={onClose}>
      {sharingNames.length > 0 && (
        <ToggleRow
          role="checkbox"
          title={t('patients.detail.keepShared')}
          subtitle={t(keepSharedPoints ? 'patients.detail.keepSharedOn' : 'patients.detail.keepSharedOff', {
            systems: sharingNames.join('; '),
          })}
          isOn={keepSharedPoints}
          onChange={setKeepSharedPoints}
          style={styles.option}
        />
      )}
      {errorCode && <Banner variant="error" message={t(`errors.${errorCode}`)} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({option: {paddingHorizontal: 0, paddingVertical: 0}});
