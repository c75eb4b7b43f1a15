import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {ListGroup} from '../../../components/ListGroup';
import {PillButton} from '../../../components/PillButton';
import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {ToggleRow} from '../../../components/ToggleRow';
import {getTracingStyles} from '../../../core/diagram/tracingStyles';
import {spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';
import {useSheetStyle} from '../useSheetStyle';

const LAYER_NAMES = ['radiograph', 'outline', 'lines', 'labels'];
const LEGEND_STYLE_NAMES = ['outline', 'estimated', 'line', 'extension', 'selected'];

function Legend() {
  const {t} = useTranslation();
  const tracingStyles = getTracingStyles(usePalette());
  const renderEntry = (name) => (
    <View key={name} style={styles.legendEntry}>
      <ShapeCanvas shapes={[{type: 'path', d: 'M1 4.5H27', ...tracingStyles[name]}]} width={28} height={8} />
      <AppText variant="small" color="textSecondary" style={styles.legendText}>
        {t(`results.diagram.legend.${name}`)}
      </AppText>
    </View>
  );
  return <View style={styles.legend}>{LEGEND_STYLE_NAMES.map(renderEntry)}</View>;
}

/** The drawing's switches and legend. `onTraceOutline` adds the way to replace the estimated structures. */
export function LayersSheet({layers, onChange, onTraceOutline, onClose}) {
  const {t} = useTranslation();
  const sheetStyle = useSheetStyle();
  const isOn = (name) => layers[name] && !(name === 'radiograph' && layers.isWhite);
  const setLayer = (name, value) =>
    onChange({...layers, [name]: value, ...(name === 'radiograph' && {isWhite: false})});
  const traceOutline = () => {
    onClose();
    onTraceOutline();
  };
  return (
    <BottomSheet isVisible hasScrim={false} style={sheetStyle} title={t('results.diagram.layers')} onClose={onClose}>
      <ListGroup>
        {LAYER_NAMES.map((name) => (
          <ToggleRow
            key={name}
            title={t(`results.diagram.layerNames.${name}`)}
            isOn={isOn(name)}
            onChange={(value) => setLayer(name, value)}
            style={styles.toggle}
          />
        ))}
        <ToggleRow
          title={t('results.diagram.whiteTracing')}
          isOn={layers.isWhite}
          onChange={(value) => setLayer('isWhite', value)}
          style={styles.toggle}
        />
      </ListGroup>
      <Legend />
      {onTraceOutline && (
        <PillButton variant="outlined" icon="draw" label={t('results.diagram.traceOutline')} onPress={traceOutline} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  toggle: {minHeight: 44, paddingVertical: 6},
  legend: {gap: 2},
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  legendText: {flex: 1},
});
