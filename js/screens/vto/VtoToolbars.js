import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {NavigationRail, RailItem} from '../../components/NavigationRail';
import {PillButton} from '../../components/PillButton';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {usePanelLayout} from './usePanelLayout';

const TITLE_TEXT_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: 1.3};

function getTitle({openScenario, isEdited}, t) {
  if (!openScenario) {
    return t('vto.title');
  }
  return isEdited ? t('vto.scenarios.edited', {name: openScenario.name}) : openScenario.name;
}

/** A phone's title with Reset and Save, which become icons where words would crowd the title. */
export function VtoAppBar({editor, isViewOnly, actions}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const hasWords = !usePanelLayout().isNarrow && !hasLargeText;
  const reset = {label: t('common.reset'), disabled: editor.moves.length === 0, onPress: editor.resetMoves};
  const save = {label: t('common.save'), disabled: !editor.hasUnsavedMoves, onPress: actions.saveScenario};
  // An edit lengthens the title, and a second line would resize the viewer.
  return (
    <AppBar title={getTitle(editor, t)} subtitle={t('vto.subtitle')} maxLineCount={1}>
      {hasWords ? <PillButton variant="text" isCompact {...reset} /> : <IconButton icon="restore" {...reset} />}
      {!isViewOnly && hasWords && <PillButton isCompact style={styles.save} {...save} />}
      {!isViewOnly && !hasWords && <IconButton icon="content-save-outline" color="primary" {...save} />}
    </AppBar>
  );
}

export function VtoTitle({editor, subtitle}) {
  const {t} = useTranslation();
  return (
    <View style={styles.title}>
      <AppText variant="title" role="heading" {...TITLE_TEXT_PROPS}>
        {getTitle(editor, t)}
      </AppText>
      {[t('vto.subtitle'), subtitle].map((line) => (
        <AppText key={line} variant="small" color="textSecondary" {...TITLE_TEXT_PROPS}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

export function VtoRail({editor, isViewOnly, actions}) {
  const {t} = useTranslation();
  const hasMoves = editor.moves.length > 0;
  const footer = !isViewOnly && (
    <>
      <RailItem
        icon="tray-arrow-up"
        label={t('vto.actions.export')}
        disabled={!hasMoves}
        onPress={actions.exportScenario}
      />
      <RailItem
        icon="content-save-outline"
        label={t('common.save')}
        isSelected={editor.hasUnsavedMoves}
        disabled={!editor.hasUnsavedMoves}
        onPress={actions.saveScenario}
      />
    </>
  );
  return (
    <NavigationRail footer={footer}>
      <RailItem icon="folder-outline" label={t('vto.actions.scenarios')} onPress={actions.listScenarios} />
      <RailItem icon="restore" label={t('common.reset')} disabled={!hasMoves} onPress={editor.resetMoves} />
      <RailItem icon="fit-to-screen-outline" label={t('vto.actions.fit')} onPress={actions.fitFace} />
    </NavigationRail>
  );
}

const styles = StyleSheet.create({
  save: {minWidth: 72, marginRight: spacing.small},
  title: {paddingHorizontal: spacing.huge, paddingVertical: spacing.medium},
});
