import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CONSTRUCTED_POINTS, LANDMARKS} from '../../catalog/landmarks';
import {SYSTEMS} from '../../catalog/systems';
import {GuideSketch} from '../../components/anatomy/GuideSketch';
import {AppBar} from '../../components/AppBar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeading} from '../../components/SectionHeading';
import {SystemSketch} from '../../components/SystemSketch';
import {TileGrid} from '../../components/TileGrid';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';

// The first system has a row of its own, so that the twelve authors fill every row of the grid.
const [FEATURED_SYSTEM, ...AUTHOR_SYSTEMS] = SYSTEMS;
const MAX_PAGE_WIDTH = 1200;
const MIN_CARD_WIDTH = 340;

export function LibraryScreen({navigation}) {
  const {t} = useTranslation();
  const {width, fontScale, isTablet} = useLayout();
  const columnCount = Math.max(1, Math.floor(Math.min(width, MAX_PAGE_WIDTH) / (MIN_CARD_WIDTH * fontScale)));
  const sketchSize = isTablet ? 84 : 60;
  const renderSystem = (system) => (
    <Card key={system.id} style={styles.card}>
      <ListRow
        leading={
          <View style={styles.sketch}>
            <SystemSketch system={system} width={sketchSize} />
          </View>
        }
        title={system.name}
        subtitle={system.tagline}
        testID={`libraryRow-${system.id}`}
        onPress={() => navigation.navigate('systemReference', {systemId: system.id})}
        style={styles.row}
      />
    </Card>
  );

  return (
    <Screen testID="libraryScreen">
      <AppBar title={t('library.title')} subtitle={t('library.subtitle')} />
      <ScrollContent maxWidth={MAX_PAGE_WIDTH}>
        <Card borderColor="brand" style={styles.glossaryCard}>
          <ListRow
            leading={<GuideSketch code="S" width={sketchSize + spacing.large} style={styles.glossarySketch} />}
            title={t('library.glossary.title')}
            subtitle={t('library.glossary.summary', {placed: LANDMARKS.length, constructed: CONSTRUCTED_POINTS.length})}
            aria-label={t('library.glossary.title')}
            onPress={() => navigation.navigate('glossary')}
          />
        </Card>
        <SectionHeading title={t('library.analyses')} />
        <View style={styles.featured}>{renderSystem(FEATURED_SYSTEM)}</View>
        <TileGrid columnCount={columnCount}>{AUTHOR_SYSTEMS.map(renderSystem)}</TileGrid>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glossaryCard: {borderRadius: radii.panel, backgroundColor: colors.primaryContainer},
  glossarySketch: {backgroundColor: colors.background},
  featured: {marginBottom: spacing.small},
  card: {flexGrow: 1},
  row: {flexGrow: 1, padding: spacing.small},
  sketch: {padding: spacing.tiny, borderRadius: radii.thumbnail, backgroundColor: colors.surfaceVariant},
});
