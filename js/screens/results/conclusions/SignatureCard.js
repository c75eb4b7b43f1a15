import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SectionPanel} from '../../../components/SectionPanel';
import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {buildSignatureFigure} from '../../../core/diagram/signatures/signatureFigures';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';

const PADDING = 14;
const BORDER_WIDTH = 1.5;

/** A system's signature figure in a card that is `width` wide. A figure's text cannot grow, so large text adds words. */
export const SignatureCard = memo(function SignatureCard({signature, width}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {decimalSeparator} = useFormat();
  const {hasLargeText} = useLayout();
  const figureWidth = width - 2 * (PADDING + BORDER_WIDTH);
  const figure = buildSignatureFigure(signature, {width: figureWidth, palette, decimalSeparator, t});
  return (
    <SectionPanel testID={`signature-${signature.type}`} style={styles.panel}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {signature.title}
      </AppText>
      <ShapeCanvas shapes={figure.shapes} width={figureWidth} height={figure.height} label={figure.description} />
      <View>
        {hasLargeText && <AppText variant="small">{figure.description}</AppText>}
        {Boolean(figure.caption) && (
          <AppText variant="caption" color="textSecondary">
            {figure.caption}
          </AppText>
        )}
      </View>
    </SectionPanel>
  );
});

const styles = StyleSheet.create({panel: {gap: spacing.medium, padding: PADDING, borderWidth: BORDER_WIDTH}});
