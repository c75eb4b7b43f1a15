import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';

const APPEARANCE_DELAY_MS = 200;
const DEFAULT_BLOCK_HEIGHTS = [76, 76, 76];

/** Shows nothing for 200 ms, then still blocks of `blockHeights` on a light page or a spinner on a dark one. */
export function LoadingState({blockHeights = DEFAULT_BLOCK_HEIGHTS, style}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const renderBlock = (height, index) => (
    <View key={index} style={[styles.block, {height, backgroundColor: palette.surfaceVariant}]} />
  );
  const spinner = <ActivityIndicator size="large" color={palette.primary} style={styles.spinner} />;
  return (
    <View accessible role="status" aria-label={t('common.loading')} style={[styles.container, style]}>
      {isVisible && (palette.isDark ? spinner : blockHeights.map(renderBlock))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: spacing.small, padding: spacing.large, overflow: 'hidden'},
  block: {borderRadius: radii.card},
  spinner: {flex: 1},
});
