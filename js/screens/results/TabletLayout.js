import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AfterFirstFrame} from '../../components/AfterFirstFrame';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {ToneProvider} from '../../theme/ToneProvider';
import {SelectionPanel} from './diagram/SelectionPanel';
import {TracingStage} from './diagram/TracingStage';
import {ResultsRail} from './ResultsRail';
import {ResultsTabs} from './ResultsTabs';
import {SummaryHeading} from './SummaryHeading';
import {TabContent} from './TabContent';
import {useResultsSubtitle} from './useResultsSubtitle';
import {useSelectThenOpen} from './useSelectThenOpen';
import {useTabPane} from './useTabPane';

const TITLE_MAX_FONT_SCALE = 1.3;

function Title({results}) {
  const subtitle = useResultsSubtitle(results, {hasDate: true});
  const textProps = {numberOfLines: 2, maxFontSizeMultiplier: TITLE_MAX_FONT_SCALE};
  return (
    <View style={styles.title}>
      <AppText variant="title" role="heading" {...textProps}>
        {results.system.name}
      </AppText>
      <AppText variant="small" color="textSecondary" {...textProps}>
        {subtitle}
      </AppText>
    </View>
  );
}

/** The dark part: title, drawing and selected measurement, in a column beside the tabs or in a band above them. */
function DiagramArea({results, actions, view, isBeside}) {
  const insets = useSafeAreaInsets();
  const stage = (
    <View style={styles.areas}>
      <TracingStage results={results} actions={actions} view={view} />
    </View>
  );
  const insetStyle = {paddingTop: insets.top, paddingLeft: insets.left};
  if (isBeside) {
    return (
      <View style={[styles.column, insetStyle]}>
        <Title results={results} />
        <AfterFirstFrame>
          {stage}
          <SelectionPanel system={results.system} view={view} bottomPadding={insets.bottom} />
        </AfterFirstFrame>
      </View>
    );
  }
  return (
    <View style={[styles.band, insetStyle]}>
      <View style={styles.bandTexts}>
        <Title results={results} />
        <AfterFirstFrame>
          <SelectionPanel system={results.system} view={view} isCard />
        </AfterFirstFrame>
      </View>
      <AfterFirstFrame>{stage}</AfterFirstFrame>
    </View>
  );
}

/** A tablet: the drawing stays in view with every tab, and the rail holds the actions. */
export function TabletLayout({results, actions, view}) {
  const {isLandscape} = useLayout();
  const insets = useSafeAreaInsets();
  const handlePressRow = useSelectThenOpen(view);
  const paneWidth = useTabPane().width;
  const rail = <ResultsRail actions={actions} onChangeTab={view.setTab} />;
  return (
    <Screen isEdgeToEdge statusBarTone="dark" rail={rail} testID="resultsScreen">
      <View style={[styles.areas, isLandscape && styles.sideBySide]}>
        <ToneProvider tone="dark">
          <DiagramArea results={results} actions={actions} view={view} isBeside={isLandscape} />
        </ToneProvider>
        <View style={isLandscape ? {width: paneWidth, paddingTop: insets.top} : styles.areas}>
          <View style={styles.paneHeader}>
            <SummaryHeading summary={results.analysis.summary} />
            <ResultsTabs tab={view.tab} onChange={view.setTab} />
          </View>
          <TabContent
            results={results}
            actions={actions}
            view={view}
            width={paneWidth}
            bottomPadding={insets.bottom}
            onPressRow={handlePressRow}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  areas: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  column: {flex: 1, backgroundColor: colors.darkBackground},
  band: {flexDirection: 'row', height: '42%', backgroundColor: colors.darkBackground},
  bandTexts: {width: '40%'},
  title: {paddingHorizontal: spacing.huge, paddingVertical: 14},
  paneHeader: {gap: 14, paddingHorizontal: spacing.huge, paddingVertical: 14},
});
