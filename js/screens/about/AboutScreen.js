import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import appPackage from '../../../package.json';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {Card} from '../../components/Card';
import {IconDisc} from '../../components/IconDisc';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TileGrid} from '../../components/TileGrid';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';

const MAX_PAGE_WIDTH = 1040;
const WARNING_COLORS = {color: 'warning', backgroundColor: 'warningContainer'};
const STATEMENT_ICONS = {
  privacy: {name: 'shield-check-outline'},
  backup: {name: 'cloud-off-outline', ...WARNING_COLORS},
  education: {name: 'school-outline'},
  review: {name: 'account-question-outline', ...WARNING_COLORS},
  samples: {name: 'radiology-box-outline'},
  data: {name: 'chart-bell-curve'},
};

export function AboutScreen({navigation}) {
  const {t} = useTranslation();
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const renderStatement = ([id, iconProps]) => (
    <Card key={id} style={styles.statement}>
      <View style={styles.statementHeader}>
        <IconDisc size={36} {...iconProps} />
        <AppText variant="label" role="heading" style={styles.statementTitle}>
          {t(`settings.about.${id}.title`)}
        </AppText>
      </View>
      <AppText color="textSecondary">{t(`settings.about.${id}.text`)}</AppText>
    </Card>
  );

  return (
    <Screen testID="aboutScreen">
      <AppBar title={t('settings.about.title')} />
      <ScrollContent maxWidth={MAX_PAGE_WIDTH} contentStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark size={64} />
          <View style={styles.brandTexts}>
            <AppText variant="title" weight={700}>
              {t('common.appName')}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {t('settings.about.tagline')}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {t('settings.about.version', {version: appPackage.version})}
            </AppText>
          </View>
        </View>
        <TileGrid columnCount={(isTablet || isLandscape) && !hasLargeText ? 2 : 1}>
          {Object.entries(STATEMENT_ICONS).map(renderStatement)}
        </TileGrid>
        <Card>
          <ListRow
            leading={<IconDisc name="license" size={36} />}
            title={t('settings.about.licenses')}
            subtitle={t('settings.about.licensesSummary')}
            aria-label={t('settings.about.licenses')}
            onPress={() => navigation.navigate('licenses')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.small},
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.large, marginBottom: spacing.medium},
  brandTexts: {flex: 1},
  statement: {flexGrow: 1, gap: spacing.small, padding: spacing.medium},
  statementHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  statementTitle: {flex: 1},
});
