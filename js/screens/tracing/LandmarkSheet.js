import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {PillButton} from '../../components/PillButton';
import {spacing} from '../../theme/spacing';
import {LandmarkRow} from './LandmarkRow';
import {OptionalGroups} from './OptionalGroups';

/** Lists every prompt with its status, followed by the optional groups. It opens one row above the current prompt. */
export function LandmarkSheet({session, onClose}) {
  const {t} = useTranslation();
  const {codes, statuses, points, canTrace} = session;
  const scrollRef = useRef(null);
  const topIndex = codes.indexOf(session.code) - 1;
  const scrollToRow = ({nativeEvent}) => scrollRef.current?.scrollTo({y: nativeEvent.layout.y, animated: false});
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
    <BottomSheet
      isVisible
      title={t('tracing.list.title')}
      subtitle={subtitle}
      action={
        <PillButton variant="tonal" icon="table-large" label={t(session.resultsLabelKey)} onPress={openResults} />
      }
      scrollRef={scrollRef}
      onClose={onClose}>
      <View style={styles.rows}>
        {codes.map((code, index) => (
          <LandmarkRow
            key={code}
            code={code}
            status={statuses[code]}
            isCurrent={code === session.code}
            onSelect={selectLandmark}
            onLayout={index === topIndex ? scrollToRow : undefined}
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
