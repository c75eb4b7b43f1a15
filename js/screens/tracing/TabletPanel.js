import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {CompletionSummary} from './CompletionSummary';
import {LandmarkColumn} from './LandmarkColumn';
import {LiveValues} from './LiveValues';
import {TracingProgress} from './TracingProgress';
import {NotVisibleButton} from './PromptButtons';
import {PromptSketch} from './PromptSketch';
import {PromptDescription, PromptTitle} from './PromptText';

const SKETCH_WIDTH = 280;
const SKETCH_HEIGHT_FRACTION = 0.21;
const MIN_TEXT_HEIGHT = 124;

/** The prompt column of a tablet in landscape. */
export function TabletPanel({session}) {
  const {t} = useTranslation();
  const sketchHeight = Math.round(useLayout().height * SKETCH_HEIGHT_FRACTION);
  const {code, canTrace} = session;
  return (
    <View style={styles.panel}>
      <TracingProgress session={session} />
      <ScrollView
        key={code}
        style={styles.prompt}
        contentContainerStyle={[styles.promptContent, code !== null && {minHeight: sketchHeight + MIN_TEXT_HEIGHT}]}>
        {code === null ? (
          <CompletionSummary session={session} isStacked />
        ) : (
          <>
            <PromptSketch session={session} width={SKETCH_WIDTH} height={sketchHeight} />
            <View>
              <PromptTitle session={session} maxLargeTitleLength={19} />
              <PromptDescription code={code} isLarge />
            </View>
          </>
        )}
      </ScrollView>
      {code !== null && canTrace && <NotVisibleButton session={session} />}
      <LandmarkColumn session={session} />
      <View style={styles.values}>
        <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t(session.isComplete ? 'tracing.values.completeTitle' : 'tracing.values.title')}
        </AppText>
        <LiveValues session={session} count={3} isLarge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, gap: spacing.medium, paddingHorizontal: 20},
  prompt: {flexGrow: 0},
  promptContent: {gap: spacing.medium},
  values: {gap: 6, paddingTop: spacing.medium, borderTopWidth: 1, borderColor: colors.darkDivider},
});
