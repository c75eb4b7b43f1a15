import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SYSTEMS} from '../../catalog/systems';
import {AppBar} from '../../components/AppBar';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeading} from '../../components/SectionHeading';
import {TileGrid} from '../../components/TileGrid';
import {useLayout} from '../../hooks/useLayout';
import {selectPatient} from '../../state/patientSelectors';
import {spacing} from '../../theme/spacing';
import {useCasework} from '../hooks/useCasework';
import {useStartAnalysis} from '../hooks/useStartAnalysis';
import {FeaturedTile} from './FeaturedTile';
import {SystemTile} from './SystemTile';

const [FEATURED_SYSTEM, ...AUTHOR_SYSTEMS] = [
  ...SYSTEMS.filter(({isProvisional}) => !isProvisional),
  ...SYSTEMS.filter(({isProvisional}) => isProvisional),
];
const MAX_PAGE_WIDTH = 1200;
const MIN_TILE_WIDTH = {phone: 114, tablet: 170};
// These counts divide twelve tiles into full rows.
const COLUMN_COUNTS = [6, 4, 3, 2, 1];

function getColumnCount({width, margin, isTablet, fontScale}) {
  const minTileWidth = MIN_TILE_WIDTH[isTablet ? 'tablet' : 'phone'] * Math.sqrt(fontScale);
  return COLUMN_COUNTS.find((count) => count === 1 || count * minTileWidth <= width - 2 * margin);
}

/** Starts a tracing of the chosen system or, with `isReference`, opens its results for a sample's reference points. */
export function SystemPickerScreen({navigation, route}) {
  const {patientId, isReference = false} = route.params;
  const {t} = useTranslation();
  const layout = useLayout();
  const label = useSelector((state) => selectPatient(state, patientId)?.label);
  const startAnalysis = useStartAnalysis(patientId);
  useCasework(patientId);

  const openReferenceResults = (systemId) => navigation.navigate('results', {patientId, systemId, isReference});
  const tileProps = {
    patientId,
    hasProgress: !isReference,
    onChoose: isReference ? openReferenceResults : startAnalysis,
    onShowReference: (systemId) =>
      navigation.navigate('systemReference', isReference ? {systemId} : {systemId, patientId}),
  };

  return (
    <Screen testID="systemPickerScreen">
      <AppBar
        title={t(isReference ? 'patients.picker.referenceTitle' : 'patients.picker.title')}
        subtitle={t(isReference ? 'patients.picker.referenceSubtitle' : 'patients.picker.subtitle', {label})}
      />
      <ScrollContent maxWidth={MAX_PAGE_WIDTH} bottomPadding={spacing.small}>
        <FeaturedTile systemId={FEATURED_SYSTEM.id} {...tileProps} />
        <SectionHeading title={t('patients.picker.byAuthor')} />
        <TileGrid columnCount={getColumnCount(layout)} gap={layout.isTablet ? spacing.medium : spacing.small}>
          {AUTHOR_SYSTEMS.map(({id}) => (
            <SystemTile key={id} systemId={id} {...tileProps} />
          ))}
        </TileGrid>
      </ScrollContent>
    </Screen>
  );
}
