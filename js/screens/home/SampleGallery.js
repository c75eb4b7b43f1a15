import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {PillButton} from '../../components/PillButton';
import {TileGrid} from '../../components/TileGrid';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {HomeSectionHeading} from './HomeSectionHeading';
import {SampleCard} from './SampleCard';

const ROW_CARD_WIDTH = 136;
const GRID_CARD_MIN_WIDTH = {phone: 112, tablet: 124, tabletLandscape: 160};

function getGridColumnCount({isTablet, isLandscape, fontScale, margin}, width) {
  const tabletClass = isLandscape ? 'tabletLandscape' : 'tablet';
  const minWidth = GRID_CARD_MIN_WIDTH[isTablet ? tabletClass : 'phone'] * Math.sqrt(fontScale);
  return Math.max(1, Math.floor((width - 2 * margin) / minWidth));
}

/** The sample patients: a grid on a tablet, and on a phone one scrolling row that expands to the grid. */
export function SampleGallery({samples, width, onOpen}) {
  const {t} = useTranslation();
  const layout = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const {isTablet, margin, fontScale} = layout;
  const columnCount = getGridColumnCount(layout, width);
  const canExpand = !isTablet && samples.length > columnCount;
  const rowCardStyle = {width: ROW_CARD_WIDTH * Math.sqrt(fontScale), flexGrow: 0};

  return (
    <>
      <HomeSectionHeading title={t('patients.home.samples')}>
        {canExpand && (
          <PillButton
            variant="text"
            isCompact
            label={isExpanded ? t('patients.home.seeFewer') : t('patients.home.seeAll', {total: samples.length})}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </HomeSectionHeading>
      {canExpand && !isExpanded ? (
        <FlatList
          horizontal
          data={samples}
          renderItem={({item}) => <SampleCard sample={item} onOpen={onOpen} style={rowCardStyle} />}
          initialNumToRender={columnCount + 1}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={{marginHorizontal: -margin}}
          contentContainerStyle={[styles.row, {paddingHorizontal: margin}]}
        />
      ) : (
        <TileGrid columnCount={columnCount}>
          {samples.map((sample) => (
            <SampleCard key={sample.id} sample={sample} onOpen={onOpen} />
          ))}
        </TileGrid>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {marginRight: -spacing.medium},
  row: {gap: spacing.small, paddingBottom: spacing.tiny},
});
