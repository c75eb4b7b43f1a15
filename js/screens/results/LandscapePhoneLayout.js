import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {ToneProvider} from '../../theme/ToneProvider';
import {MeaningLine} from './diagram/MeaningLine';
import {SelectionHeader} from './diagram/SelectionHeader';
import {TracingStage} from './diagram/TracingStage';
import {ResultsAppBar} from './ResultsAppBar';
import {ResultsTabs} from './ResultsTabs';
import {TabContent} from './TabContent';
import {useSelectThenOpen} from './useSelectThenOpen';
import {useTabPane} from './useTabPane';

/** A phone on its side: the drawing on the left, and the tabs with VTO and Export on the right. */
export function LandscapePhoneLayout({results, actions, view}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const handlePressRow = useSelectThenOpen(view);
  const paneWidth = useTabPane().width;
  return (
    <Screen isEdgeToEdge testID="resultsScreen">
      <View style={styles.columns}>
        <ToneProvider tone="dark">
          <View style={[styles.stage, {paddingTop: insets.top, paddingLeft: insets.left}]}>
            <ResultsAppBar results={results} actions={actions} />
            <TracingStage results={results} actions={actions} view={view} />
          </View>
        </ToneProvider>
        <View style={{width: paneWidth, marginTop: insets.top, marginRight: insets.right}}>
          <View style={styles.toolbar}>
            <ResultsTabs tab={view.tab} onChange={view.setTab} style={styles.tabs} />
            <IconButton icon="arrow-all" color="primary" label={t('results.actions.vto')} onPress={actions.openVto} />
            <IconButton
              icon="tray-arrow-up"
              color="primary"
              label={t('results.actions.export')}
              onPress={actions.openExport}
            />
          </View>
          {view.tab === 'diagram' && (
            <>
              <SelectionHeader view={view} />
              <MeaningLine system={results.system} row={view.selectedRow} />
            </>
          )}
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
  columns: {flex: 1, flexDirection: 'row'},
  stage: {flex: 1, backgroundColor: colors.darkBackground},
  toolbar: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.medium, paddingVertical: spacing.small},
  tabs: {flex: 1, marginRight: spacing.tiny},
});
