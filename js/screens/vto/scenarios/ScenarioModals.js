import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Banner} from '../../../components/Banner';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {LeaveDialog} from '../../../components/LeaveDialog';
import {normalizeLabel} from '../../../core/patients/validatePatient';
import {deleteScenario, renameScenario, saveScenario} from '../../../state/scenarios';
import {NameDialog} from './NameDialog';
import {ScenarioSheet} from './ScenarioSheet';
import {useSubmission} from './useSubmission';

function suggestName(scenarios, t) {
  const names = scenarios.map(({name}) => name);
  let number = scenarios.length + 1;
  while (names.includes(t('vto.scenarios.defaultName', {number}))) {
    number += 1;
  }
  return t('vto.scenarios.defaultName', {number});
}

/** Under the open scenario's name the moves replace that scenario; under any other they become a new one. */
function SaveDialog({data, editor, onExport, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {openScenario, moves, frame} = editor;
  const saveMoves = async (name) => {
    const replacedId = normalizeLabel(name) === openScenario?.name ? openScenario.id : undefined;
    const id = await dispatch(saveScenario({...data.target, scenarioId: replacedId, name, moves, frame})).unwrap();
    editor.markSaved(id);
    onExport?.({id});
  };
  return (
    <NameDialog
      title={t(onExport ? 'vto.scenarios.saveAndExport' : 'vto.scenarios.saveTitle')}
      hint={openScenario && t('vto.scenarios.replaceHint')}
      initialName={openScenario?.name ?? suggestName(data.scenarios, t)}
      onSubmit={saveMoves}
      onClose={onClose}
    />
  );
}

function DeleteDialog({patientId, scenario, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const removeScenario = () => dispatch(deleteScenario({patientId, scenarioId: scenario.id})).unwrap();
  const {submitForm, isBusy, errorText} = useSubmission(removeScenario, onClose);
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('vto.scenarios.deleteTitle')}
      message={t('vto.scenarios.deleteMessage', {name: scenario.name})}
      confirmLabel={t('common.delete')}
      isBusy={isBusy}
      onConfirm={submitForm}
      onCancel={onClose}>
      {Boolean(errorText) && <Banner variant="error" message={errorText} />}
    </ConfirmDialog>
  );
}

export function DiscardDialog({guard}) {
  const {t} = useTranslation();
  return <LeaveDialog guard={guard} title={t('vto.discard.title')} message={t('vto.discard.message')} />;
}

/** Shows the one scenario sheet or dialog that `modal`, `{type, scenario?}`, names. A dialog replaces the sheet. */
export function ScenarioModals({modal, setModal, data, editor, onExport}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {patientId} = data.target;
  const closeModal = () => setModal(null);
  const showList = () => setModal({type: 'list'});
  const showScenario = (scenario) => {
    editor.loadScenario(scenario);
    closeModal();
  };
  const exportFromList = (scenario) => {
    closeModal();
    onExport(scenario);
  };
  switch (modal.type) {
    case 'save':
    case 'saveAndExport':
      return (
        <SaveDialog
          data={data}
          editor={editor}
          onExport={modal.type === 'save' ? null : onExport}
          onClose={closeModal}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title={t('vto.scenarios.renameTitle')}
          initialName={modal.scenario.name}
          onSubmit={(name) => dispatch(renameScenario({patientId, scenarioId: modal.scenario.id, name})).unwrap()}
          onClose={showList}
        />
      );
    case 'delete':
      return <DeleteDialog patientId={patientId} scenario={modal.scenario} onClose={showList} />;
    case 'discardAndOpen':
      return (
        <DiscardDialog
          guard={{isAsking: true, confirmLeave: () => showScenario(modal.scenario), cancelLeave: closeModal}}
        />
      );
    default:
      return (
        <ScenarioSheet
          scenarios={data.scenarios}
          openScenarioId={editor.openScenario?.id}
          subtitle={data.subtitle}
          isViewOnly={data.isViewOnly}
          onOpen={(scenario) =>
            editor.hasUnsavedMoves ? setModal({type: 'discardAndOpen', scenario}) : showScenario(scenario)
          }
          onExport={exportFromList}
          onRename={(scenario) => setModal({type: 'rename', scenario})}
          onDelete={(scenario) => setModal({type: 'delete', scenario})}
          onClose={closeModal}
        />
      );
  }
}
