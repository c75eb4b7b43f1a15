import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppBar} from '../../components/AppBar';
import {BrandMark} from '../../components/BrandMark';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeading} from '../../components/SectionHeading';
import {TileGrid} from '../../components/TileGrid';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {PurchaseSettings} from './PurchaseSettings';
import {TracingSettings} from './TracingSettings';

const MAX_PAGE_WIDTH = 1040;

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const hasColumns = (isTablet || isLandscape) && !hasLargeText;
  return (
    <Screen testID="settingsScreen">
      <AppBar title={t('settings.title')} />
      <ScrollContent maxWidth={MAX_PAGE_WIDTH}>
        <TileGrid columnCount={hasColumns ? 2 : 1} gap={hasColumns ? spacing.huge : 0}>
          <TracingSettings />
          <View>
            <PurchaseSettings />
            <SectionHeading title={t('settings.app')} />
            <ListGroup>
              <ListRow
                leading={!hasLargeText && <BrandMark size={40} />}
                title={t('settings.about.title')}
                subtitle={t('settings.about.summary')}
                aria-label={t('settings.about.title')}
                onPress={() => navigation.navigate('about')}
              />
            </ListGroup>
          </View>
        </TileGrid>
      </ScrollContent>
    </Screen>
  );
}
