import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {describeNote} from '../../../components/vto/vtoTexts';
import {MOVE_FIELDS} from '../../../core/vto/moves';
import {useFormat} from '../../../hooks/useFormat';
import {spacing} from '../../../theme/spacing';
import {MoveRow} from './MoveRow';
import {SegmentTabs} from './SegmentTabs';

function Note({icon, color, text}) {
  return (
    <View testID="vtoNote" style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

/** The segment tabs, the selected segment's fields, the notes that the moves call for, and its children. */
export function MoveControls({editor, comparison, isViewOnly, remedies, onType, children}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const {setup, shownSegment: segment} = editor;
  const {move} = comparison.placements[segment];
  // Both directions of a translation have the same requirement, so one row states it.
  const fields = MOVE_FIELDS.filter((field) => field !== 'dyMm' || setup.segments[segment].canTranslate);
  const warning = {icon: 'alert-outline', color: 'warning'};
  return (
    <View style={styles.controls}>
      <SegmentTabs selectedSegment={segment} moves={editor.moves} onSelect={editor.focusSegment} />
      {fields.map((field) => (
        <MoveRow
          key={field}
          value={move[field]}
          onChange={editor.setField}
          {...{setup, segment, field, remedies, onType}}
        />
      ))}
      {editor.isAxisLost && <Note {...warning} text={t('vto.axisChanged')} />}
      {comparison.notes.map((note) => (
        <Note
          key={`${note.id}/${note.segment}`}
          {...(note.id === 'autorotation' ? {icon: 'lightbulb-outline', color: 'primary'} : warning)}
          text={describeNote(note, {t, formatQuantity})}
        />
      ))}
      {isViewOnly && <Note icon="lock-outline" color="textSecondary" text={t('vto.viewOnly')} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.small},
  note: {flexDirection: 'row', gap: 6},
  noteText: {flex: 1},
});
