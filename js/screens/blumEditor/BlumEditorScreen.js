import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {getMeasurement} from '../../catalog/measurements';
import {AppBar} from '../../components/AppBar';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {LeaveDialog} from '../../components/LeaveDialog';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {isDraftRowValid} from '../../core/systems/selectionDraft';
import {useLayout} from '../../hooks/useLayout';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {saveBlumSelection} from '../../state/settings';
import {READING_WIDTH, spacing} from '../../theme/spacing';
import {CatalogList} from './CatalogList';
import {SelectionList} from './SelectionList';
import {useSelectionDraft} from './useSelectionDraft';

export function BlumEditorScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {margin} = useLayout();
  const draft = useSelectionDraft();
  const guard = useLeaveGuard(draft.isDirty);
  const [tab, setTab] = useState('selection');
  const [expandedId, setExpandedId] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failureCode, setFailureCode] = useState(null);
  const invalidId = draft.rows.find((row) => !isDraftRowValid(row))?.measurementId;
  const validationMessage =
    showsErrors && invalidId && t('systems.blum.errors.invalidRows', {name: getMeasurement(invalidId).name});
  const errorMessage = validationMessage || (failureCode && t(`errors.${failureCode}`));
  const columnStyle = [styles.column, {paddingHorizontal: margin}];
  const tabs = [
    {value: 'selection', label: t('systems.blum.selectionTab', {count: draft.rows.length})},
    {value: 'catalog', label: t('systems.blum.catalogTab')},
  ];

  async function saveSelection() {
    Keyboard.dismiss();
    if (invalidId) {
      setShowsErrors(true);
      setTab('selection');
      setExpandedId(invalidId);
      return;
    }
    setIsBusy(true);
    setFailureCode(null);
    const {error} = await dispatch(saveBlumSelection(draft.isDefault ? null : draft.selection));
    if (error) {
      setFailureCode(error.code);
      setIsBusy(false);
    } else if (navigation.isFocused()) {
      guard.release();
      navigation.goBack();
    }
  }

  function resetSelection() {
    draft.resetRows();
    setIsConfirmingReset(false);
    setTab('selection');
  }

  return (
    <Screen testID="blumEditorScreen">
      <AppBar title={t('systems.blum.title')} subtitle={t('systems.blum.subtitle')}>
        <IconButton
          icon="restore"
          label={t('systems.blum.reset')}
          disabled={draft.isDefault}
          onPress={() => setIsConfirmingReset(true)}
        />
      </AppBar>
      <View style={columnStyle}>
        <SegmentedTabs options={tabs} value={tab} onChange={setTab} />
      </View>
      {tab === 'selection' ? (
        <SelectionList
          draft={draft}
          expandedId={expandedId}
          showsErrors={showsErrors}
          onExpand={setExpandedId}
          onAdd={() => setTab('catalog')}
        />
      ) : (
        <CatalogList draft={draft} />
      )}
      {Boolean(errorMessage) && (
        <View style={columnStyle}>
          <Banner variant="error" message={errorMessage} />
        </View>
      )}
      <BottomBar>
        <PillButton
          label={t('common.save')}
          isBusy={isBusy}
          disabled={draft.rows.length === 0}
          onPress={saveSelection}
        />
      </BottomBar>
      <ConfirmDialog
        isVisible={isConfirmingReset}
        title={t('systems.blum.resetTitle')}
        message={t('systems.blum.resetMessage')}
        confirmLabel={t('common.reset')}
        onConfirm={resetSelection}
        onCancel={() => setIsConfirmingReset(false)}
      />
      <LeaveDialog guard={guard} message={t('systems.blum.discardMessage')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {alignSelf: 'center', width: '100%', maxWidth: READING_WIDTH, paddingVertical: spacing.tiny},
});
