import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {PillButton} from '../../components/PillButton';
import {spacing} from '../../theme/spacing';
import {LandmarkRow} from './LandmarkRow';
import {OptionalGroups} from './OptionalGroups';

/** Lists every prompt with its status, followed by the optional groups. */
export function LandmarkSheet({session, onClose}) {
  const {t} = useTranslation();
  const {codes, statuses, points, canTrace} = session;
  const selectLandmark = (code) => {
    session.showPrompt(code);
    onClose();
  };
  const toggleGroup = (group) => {
    session.toggleGroup(group);
    onClose();
  };
  const openResults = () => {
    onClose();
    session.openResults();
  };
  const subtitle = t('tracing.list.progress', {
    placed: codes.filter((code) => points[code]).length,
    total: codes.length,
  });
  return (
    <BottomSheet isVisible title={t('tracing.list.title')} subtitle={subtitle} onClose={onClose}>
      <PillButton variant="tonal" icon="table-large" label={t(session.resultsLabelKey)} onPress={openResults} />
      <View style={styles.rows}>
        {codes.map((code) => (
          <LandmarkRow
            key={code}
            code={code}
            status={statuses[code]}
            isCurrent={code === session.code}
            onSelect={selectLandmark}
          />
        ))}
      </View>
      {canTrace && (
        <>
          <AppText variant="overline" color="textSecondary">
            {t('tracing.groups.title')}
          </AppText>
          <OptionalGroups session={session} hasDescriptions onToggle={toggleGroup} />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({rows: {marginHorizontal: -spacing.small}});
