import {useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {hasSignatureFigure} from '../../../core/diagram/signatures/signatureFigures';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {AuthorAnalysisCard} from './AuthorAnalysisCard';
import {ConclusionCard} from './ConclusionCard';
import {SignatureCard} from './SignatureCard';

/** Returns the findings, then the figures and the author's analysis, and last the criteria that lack data. */
function buildItems({conclusions, signatures, authorAnalysis}) {
  const listConclusions = (isAvailable) =>
    conclusions
      .filter((item) => item.isAvailable === isAvailable)
      .map((conclusion) => ({key: conclusion.id, conclusion}));
  return [
    ...listConclusions(true),
    ...signatures.filter(hasSignatureFigure).map((signature) => ({key: `signature-${signature.type}`, signature})),
    {key: 'authorAnalysis', authorAnalysis},
    ...listConclusions(false),
  ];
}

export function ConclusionList({analysis, actions, width, header, bottomPadding = 0, onOpenMeasurement}) {
  const {margin} = useLayout();
  const items = useMemo(() => buildItems(analysis), [analysis]);
  const renderItem = ({item: {conclusion, signature, authorAnalysis}}) => {
    if (conclusion) {
      return (
        <ConclusionCard conclusion={conclusion} getRemedy={actions.getRemedy} onOpenMeasurement={onOpenMeasurement} />
      );
    }
    return signature ? (
      <SignatureCard signature={signature} width={width - 2 * margin} />
    ) : (
      <AuthorAnalysisCard authorAnalysis={authorAnalysis} />
    );
  };
  return (
    <FlatList
      testID="conclusionList"
      data={items}
      renderItem={renderItem}
      initialNumToRender={4}
      ListHeaderComponent={header}
      contentContainerStyle={[styles.list, {paddingHorizontal: margin, paddingBottom: bottomPadding + spacing.large}]}
    />
  );
}

const styles = StyleSheet.create({list: {gap: spacing.small}});
