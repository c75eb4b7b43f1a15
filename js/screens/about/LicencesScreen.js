import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import licences from '../../../json/licences.json';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {usePageStyle} from '../../components/ScrollContent';
import {colors} from '../../theme/colors';

const getLicenceKey = ({name}) => name;

function Separator() {
  return <View style={styles.separator} />;
}

export function LicencesScreen() {
  const {t} = useTranslation();
  const pageStyle = usePageStyle();
  const [openLicence, setOpenLicence] = useState(null);
  const renderLicence = ({item}) => (
    <ListRow title={item.name} subtitle={item.licence} onPress={() => setOpenLicence(item)} style={styles.row} />
  );
  return (
    <Screen testID="licencesScreen">
      <AppBar title={t('settings.about.licences')} />
      <FlatList
        data={licences}
        keyExtractor={getLicenceKey}
        renderItem={renderLicence}
        ItemSeparatorComponent={Separator}
        initialNumToRender={14}
        contentContainerStyle={pageStyle}
      />
      {openLicence && (
        <BottomSheet
          isVisible
          title={openLicence.licence}
          subtitle={openLicence.name}
          onClose={() => setOpenLicence(null)}>
          <AppText variant="small" selectable>
            {openLicence.text}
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
