import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn, LayoutAnimationConfig} from 'react-native-reanimated';
import {BottomBar} from '../../components/BottomBar';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {PhoneDiagramTab} from './diagram/PhoneDiagramTab';
import {ResultsAppBar} from './ResultsAppBar';
import {ResultsTabs} from './ResultsTabs';
import {TabContent} from './TabContent';

const TAB_FADE = FadeIn.duration(160);

/** An upright phone: one tab at a time, dark for the diagram, above the VTO and Export bar. */
export function PhoneLayout({results, actions, view}) {
  const {t} = useTranslation();
  const {width, hasLargeText} = useLayout();
  const isDiagram = view.tab === 'diagram';
  return (
    <Screen tone={isDiagram ? 'dark' : 'light'} testID="resultsScreen">
      <ResultsAppBar results={results} actions={actions} />
      <ResultsTabs tab={view.tab} onChange={view.setTab} style={styles.tabs} />
      <LayoutAnimationConfig skipEntering>
        <Animated.View key={view.tab} entering={TAB_FADE} style={styles.content}>
          {isDiagram ? (
            <PhoneDiagramTab results={results} actions={actions} view={view} />
          ) : (
            <TabContent results={results} actions={actions} view={view} width={width} onPressRow={view.openDetails} />
          )}
        </Animated.View>
      </LayoutAnimationConfig>
      <BottomBar>
        <PillButton
          variant="outlined"
          icon={hasLargeText ? undefined : 'arrow-all'}
          label={t('results.actions.vto')}
          onPress={actions.openVto}
        />
        <PillButton
          icon={hasLargeText ? undefined : 'tray-arrow-up'}
          label={t(hasLargeText ? 'results.actions.exportShort' : 'results.actions.export')}
          aria-label={t('results.actions.export')}
          onPress={actions.openExport}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {marginTop: 2, marginBottom: 10, marginHorizontal: spacing.large},
  content: {flex: 1},
});
