import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {useLayout} from '../../../hooks/useLayout';
import {usePalette} from '../../../theme/ToneProvider';

/** The one row that stands for an optional group that is not traced. Without `onAdd` it only names the group. */
export function GroupInvitation({invitation, onAdd}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {margin} = useLayout();
  const {group, rows, missingCodes} = invitation;
  const measurements = t('results.table.measurementCount', {count: rows.length});
  const size = t('results.table.groupSize', {measurements, count: missingCodes.length});
  return (
    <ListRow
      testID={`invitation-${group.id}`}
      title={group.name}
      subtitle={size}
      leading={onAdd && <IconDisc name="plus" size={32} />}
      aria-label={onAdd && `${t('results.table.addGroup', {name: group.name})}, ${size}`}
      onPress={onAdd && (() => onAdd(group.id))}
      style={[styles.row, {paddingHorizontal: margin, borderColor: palette.divider}]}
    />
  );
}

const styles = StyleSheet.create({row: {borderBottomWidth: 1, paddingVertical: 10}});
