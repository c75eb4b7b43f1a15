import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getLandmark} from '../../catalog/landmarks';
import {AppText} from '../../components/AppText';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {selectSystem} from '../../state/tracingSelectors';

const MAX_TITLE_LENGTH = 14;
const TITLE_MAX_FONT_SCALE = 1.4;

/** The prompt's position and status, the landmark's name and code, and how to find it. */
export function PromptText({session, isRoomy}) {
  const {t} = useTranslation();
  const {code, codes, requiredCodes, statuses, landmarks} = session;
  const {name, description} = getLandmark(code);
  const sourceSystem = useSelector((state) => landmarks[code] && selectSystem(state, landmarks[code].systemId));
  const status = statuses[code] === 'missing' && !requiredCodes.includes(code) ? 'optional' : statuses[code];
  const position = t('tracing.position', {number: codes.indexOf(code) + 1, total: codes.length});
  return (
    <View aria-live="polite" style={styles.texts}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
        {position}
        {status !== 'missing' && (
          <AppText
            variant="caption"
            weight={600}
            color={status === 'suspect' ? 'flagAbove' : 'primary'}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
            {` · ${t(`tracing.promptStatus.${status}`, {system: sourceSystem?.name})}`}
          </AppText>
        )}
      </AppText>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          testID="promptName"
          variant={isRoomy || name.length <= MAX_TITLE_LENGTH ? 'title' : 'heading'}
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          style={styles.name}>
          {name}
        </AppText>
        <View style={styles.codeBadge}>
          <AppText testID="promptCode" variant="caption" weight={700} allowFontScaling={false} style={styles.code}>
            {code}
          </AppText>
        </View>
      </View>
      <AppText variant={isRoomy ? 'body' : 'small'}>{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.small, marginBottom: 2},
  name: {flexShrink: 1},
  codeBadge: {paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill, backgroundColor: colors.highlight},
  code: {color: colors.textPrimary},
});
