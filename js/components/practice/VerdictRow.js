import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {GRADE_STYLES} from './GradeBadge';

/** Says whether the learner's conclusion on `topic` agrees with the reference. `text` must say so in words too. */
export function VerdictRow({topic, text, isCorrect}) {
  const {icon, color} = GRADE_STYLES[isCorrect ? 'onTarget' : 'offTarget'];
  return (
    <ListRow leading={<Icon name={icon} size={20} color={color} />} title={topic} subtitle={text} style={styles.row} />
  );
}

const styles = StyleSheet.create({row: {paddingHorizontal: 0, paddingVertical: spacing.tiny}});
