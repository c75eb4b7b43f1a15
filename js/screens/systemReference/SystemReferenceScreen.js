import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {buildReference} from '../../catalog/analysis';
import {AppBar} from '../../components/AppBar';
import {BottomBar} from '../../components/BottomBar';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {selectCanTrace} from '../../state/patientSelectors';
import {selectSystem, selectTracing} from '../../state/tracingSelectors';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {useStartAnalysis} from '../hooks/useStartAnalysis';
import {Background} from './Background';
import {MeasurementList} from './MeasurementList';
import {ReferenceHeader} from './ReferenceHeader';

const TABS = ['measurements', 'background'];
const NO_GROUPS = [];

function StartBar({patientId, systemId}) {
  const {t} = useTranslation();
  const startAnalysis = useStartAnalysis(patientId);
  const canTrace = useSelector((state) => selectCanTrace(state, patientId));
  const isStarted = useSelector((state) => selectTracing(state, patientId, systemId).isStarted);
  if (!canTrace) {
    return null;
  }
  return (
    <BottomBar>
      <PillButton
        label={t(isStarted ? 'library.reference.continue' : 'library.reference.start')}
        onPress={() => startAnalysis(systemId)}
      />
    </BottomBar>
  );
}

function TwoPaneDocument({system, reference}) {
  return (
    <View style={styles.panes}>
      <View style={styles.backgroundPane}>
        <ScrollContent>
          <ReferenceHeader system={system} reference={reference} />
          <Background reference={reference} />
        </ScrollContent>
      </View>
      <View style={styles.measurementPane}>
        <MeasurementList groups={reference.groups} />
      </View>
    </View>
  );
}

function TabbedDocument({system, reference}) {
  const {t} = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const header = (
    <>
      <ReferenceHeader system={system} reference={reference} />
      <SegmentedTabs
        options={TABS.map((value) => ({value, label: t(`library.reference.${value}`)}))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'background' && <Background reference={reference} />}
    </>
  );
  return <MeasurementList groups={tab === 'measurements' ? reference.groups : NO_GROUPS} header={header} />;
}

export function SystemReferenceScreen({route}) {
  const {systemId, patientId} = route.params;
  const {t} = useTranslation();
  const {isTablet, isLandscape} = useLayout();
  const {decimalSeparator} = useFormat();
  const system = useSelector((state) => selectSystem(state, systemId));
  const reference = useMemo(() => buildReference(system, {decimalSeparator}), [system, decimalSeparator]);
  const Document = isTablet && isLandscape ? TwoPaneDocument : TabbedDocument;
  return (
    <Screen testID="systemReferenceScreen">
      <AppBar title={t('library.reference.title')} subtitle={system.name} />
      <Document system={system} reference={reference} />
      {patientId && <StartBar patientId={patientId} systemId={systemId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  backgroundPane: {flex: 5},
  measurementPane: {flex: 6, borderLeftWidth: 1, borderColor: colors.divider},
  tabs: {marginTop: spacing.medium},
});
