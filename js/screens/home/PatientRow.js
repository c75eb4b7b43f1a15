import {Image} from 'expo-image';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {usePatientText} from '../../hooks/usePatientText';
import {getThumbnailSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';

export const PatientRow = memo(function PatientRow({patient, onOpen}) {
  const {describePatient} = usePatientText();
  return (
    <Card testID="patientRow" onPress={() => onOpen(patient.id)} style={styles.card}>
      <Image
        source={getThumbnailSource(patient)}
        recyclingKey={patient.id}
        cachePolicy="memory"
        alt=""
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {patient.label}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {describePatient(patient)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium, padding: spacing.small},
  thumbnail: {width: 56, height: 56, borderRadius: radii.thumbnail, backgroundColor: colors.darkBackground},
  texts: {flex: 1, gap: 2},
});
