import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import licenses from '../../../json/licenses.json';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {usePageStyle} from '../../components/ScrollContent';
import {colors} from '../../theme/colors';

const getLicenseKey = ({name}) => name;

function Separator() {
  return <View style={styles.separator} />;
}

export function LicensesScreen() {
  const {t} = useTranslation();
  const pageStyle = usePageStyle();
  const [openLicense, setOpenLicense] = useState(null);
  const renderLicense = ({item}) => (
    <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenLicense(item)} style={styles.row} />
  );
  return (
    <Screen testID="licensesScreen">
      <AppBar title={t('settings.about.licenses')} />
      <FlatList
        data={licenses}
        keyExtractor={getLicenseKey}
        renderItem={renderLicense}
        ItemSeparatorComponent={Separator}
        initialNumToRender={14}
        contentContainerStyle={pageStyle}
      />
      {openLicense && (
        <BottomSheet
          isVisible
          title={openLicense.license}
          subtitle={openLicense.name}
          onClose={() => setOpenLicense(null)}>
          <AppText variant="small" selectable>
            {openLicense.text}
          </AppText>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
  separator: {height: 1, backgroundColor: colors.divider},
});
