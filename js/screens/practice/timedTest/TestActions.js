import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {PillButton} from '../../../components/PillButton';

/** The way back to the previous landmark, and a pill that takes the other props. */
export function TestActions({test, ...pillProps}) {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('practice.test.previous')}
        isFilled
        disabled={test.index === 0}
        onPress={test.showPrevious}
        style={styles.previous}
      />
      <PillButton style={styles.pill} {...pillProps} />
    </>
  );
}

const styles = StyleSheet.create({previous: {width: 48, height: 48}, pill: {flex: 1}});
