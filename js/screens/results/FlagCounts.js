import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FlagLabel} from '../../components/results/FlagLabel';
import {FLAGS} from '../../core/diagram/marks';

/** "4 normal, 5 above, 2 below", without the flags that no row has. */
export function FlagCounts({flagCounts, style}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.counts, style]}>
      {FLAGS.filter((flag) => flagCounts[flag] > 0).map((flag) => (
        <FlagLabel key={flag} flag={flag} label={t(`results.flagCounts.${flag}`, {count: flagCounts[flag]})} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({counts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10}});
