import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {PillButton} from '../../components/PillButton';
import {ProgressBar} from '../../components/ProgressBar';
import {RowIcon} from '../../components/RowIcon';
import {Touchable} from '../../components/Touchable';
import {selectSystem} from '../../state/tracingSelectors';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';

const STATUS_APPEARANCES = {
  in_progress: {labelKey: 'inProgress', icon: 'progress-pencil', color: 'warning', border: 'accent'},
  complete: {labelKey: 'complete', icon: 'check', color: 'success', border: 'success'},
};

/** A started analysis. It opens Tracing while there are points to place, and otherwise Results. */
export function TracingCard({patient, tracing, canTrace, onReset}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {systemId, status, placedCount, notVisibleCount, requiredCount} = tracing;
  const system = useSelector((state) => selectSystem(state, systemId));
  const appearance = STATUS_APPEARANCES[status];
  const isComplete = status === 'complete';
  const openRoute = (routeName) => navigation.navigate(routeName, {patientId: patient.id, systemId});
  const progressText = t(notVisibleCount > 0 ? 'patients.detail.progressWithNotVisible' : 'patients.detail.progress', {
    placed: placedCount,
    required: requiredCount,
    notVisible: notVisibleCount,
  });

  return (
    <Card borderColor={appearance.border} testID={`tracingCard-${systemId}`}>
      <View style={styles.row}>
        <Touchable onPress={() => openRoute(canTrace && !isComplete ? 'tracing' : 'results')} style={styles.summary}>
          <RowIcon name={appearance.icon} color={appearance.color} backgroundColor={`${appearance.color}Container`} />
          <View style={styles.texts}>
            <AppText variant="label">{system.name}</AppText>
            <AppText variant="small" color="textSecondary">
              <AppText variant="small" weight={500} color={appearance.color}>
                {t(`patients.detail.${appearance.labelKey}`)}
              </AppText>
              {` · ${progressText}`}
            </AppText>
            {!isComplete && (
              <ProgressBar
                fraction={(placedCount + notVisibleCount) / requiredCount}
                color="accent"
                style={styles.progress}
              />
            )}
          </View>
          {!canTrace && <Icon name="chevron-right" color="textSecondary" />}
        </Touchable>
        {canTrace && (
          <IconButton
            icon="restore"
            size={22}
            color="textSecondary"
            label={t('patients.detail.resetName', {system: system.name})}
            onPress={() => onReset(systemId)}
            style={styles.resetButton}
          />
        )}
      </View>
      {patient.isSample && isComplete && (
        <View style={styles.footer}>
          <PillButton
            variant="text"
            isCompact
            icon="compare-horizontal"
            label={t('patients.detail.compare')}
            onPress={() => openRoute('comparison')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium, padding: spacing.medium},
  texts: {flex: 1, gap: 1},
  progress: {marginTop: spacing.tiny},
  resetButton: {marginRight: spacing.tiny},
  footer: {borderTopWidth: 1, borderColor: colors.divider},
});
