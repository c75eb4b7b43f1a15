import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {isNoticeNote} from '../../../components/results/listNotices';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';

/** The notes under the table. Those that ask for an action are shown above it, as notices. */
export function NormNotes({notes}) {
  const {t} = useTranslation();
  const {margin} = useLayout();
  const texts = [t('results.table.scaleNote'), ...notes.filter((note) => !isNoticeNote(note)).map((note) => note.text)];
  return (
    <View style={[styles.notes, {padding: margin}]}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {t('results.table.notes')}
      </AppText>
      {texts.map((text) => (
        <AppText key={text} variant="small" color="textSecondary">
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({notes: {gap: spacing.small}});
