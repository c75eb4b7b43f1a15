import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {RowIcon} from '../../components/RowIcon';
import {SectionHeading} from '../../components/SectionHeading';
import {ToggleRow} from '../../components/ToggleRow';
import {selectSettings, updateSettings} from '../../state/settings';

const INPUT_MODE_ICONS = {auto: 'auto-fix', stylus: 'draw-pen', finger: 'gesture-tap'};

export function TracingSettings() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const hasDismissedHints = settings.dismissedHintIds.length > 0;
  const renderInputMode = ([inputMode, icon]) => (
    <ToggleRow
      key={inputMode}
      role="radio"
      leading={<RowIcon name={icon} />}
      title={t(`settings.inputModes.${inputMode}.title`)}
      subtitle={t(`settings.inputModes.${inputMode}.hint`)}
      isOn={settings.inputMode === inputMode}
      onChange={() => dispatch(updateSettings({inputMode}))}
    />
  );

  return (
    <View>
      <SectionHeading title={t('settings.tracing')} />
      <ListGroup>
        <ToggleRow
          leading={<RowIcon name="hand-back-left-outline" />}
          title={t('settings.leftHanded')}
          subtitle={t('settings.leftHandedHint')}
          isOn={settings.isLeftHanded}
          onChange={(isLeftHanded) => dispatch(updateSettings({isLeftHanded}))}
        />
        <ToggleRow
          leading={<RowIcon name="image-filter-center-focus" />}
          title={t('settings.guidedView')}
          subtitle={t('settings.guidedViewHint')}
          isOn={settings.isGuidedViewEnabled}
          onChange={(isGuidedViewEnabled) => dispatch(updateSettings({isGuidedViewEnabled}))}
        />
        <ListRow
          leading={<RowIcon name="lightbulb-outline" />}
          title={t(hasDismissedHints ? 'settings.showHints' : 'settings.hintsOn')}
          subtitle={t(hasDismissedHints ? 'settings.showHintsHint' : 'settings.hintsOnHint')}
          hasChevron={false}
          onPress={hasDismissedHints ? () => dispatch(updateSettings({dismissedHintIds: []})) : undefined}
        />
      </ListGroup>
      <SectionHeading title={t('settings.inputMode')} />
      <ListGroup role="radiogroup" aria-label={t('settings.inputMode')}>
        {Object.entries(INPUT_MODE_ICONS).map(renderInputMode)}
      </ListGroup>
    </View>
  );
}
