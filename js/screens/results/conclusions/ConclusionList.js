import {useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {hasSignatureFigure} from '../../../core/diagram/signatures/signatureFigures';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {AuthorAnalysisCard} from './AuthorAnalysisCard';
import {ConclusionCard} from './ConclusionCard';
import {SignatureCard} from './SignatureCard';
import {VoteOverview} from './VoteOverview';

/**
 * Returns an overview of the criteria that are decided by vote, if there are several; then the criteria, the figures and
 * the author's analysis. Criteria that wait for optional points come last.
 */
function buildItems({system, analysis: {conclusions, signatures, authorAnalysis}}) {
  const lacksOptionalPoints = ({unavailable}) =>
    Boolean(unavailable?.landmarkCodes.some((code) => !system.requiredLandmarkCodes.includes(code)));
  const isVoted = ({id}) => system.criteria.some((criterion) => criterion.id === id && criterion.vote);
  const createItem = (conclusion) => ({key: conclusion.id, conclusion});
  const votedConclusions = conclusions.filter(isVoted);
  return [
    ...(votedConclusions.length > 1 ? [{key: 'voteOverview', votedConclusions}] : []),
    ...conclusions.filter((conclusion) => !lacksOptionalPoints(conclusion)).map(createItem),
    ...signatures.filter(hasSignatureFigure).map((signature) => ({key: `signature-${signature.type}`, signature})),
    {key: 'authorAnalysis', authorAnalysis},
    ...conclusions.filter(lacksOptionalPoints).map(createItem),
  ];
}

export function ConclusionList({results, actions, width, header, bottomPadding = 0, onOpenMeasurement}) {
  const {margin} = useLayout();
  const items = useMemo(() => buildItems(results), [results]);
  const renderItem = ({item: {votedConclusions, conclusion, signature, authorAnalysis}}) => {
    if (votedConclusions) {
      return <VoteOverview conclusions={votedConclusions} getRemedy={actions.getRemedy} />;
    }
    if (conclusion) {
      return (
        <ConclusionCard
          conclusion={conclusion}
          rowsById={results.analysis.rowsById}
          getRemedy={actions.getRemedy}
          onOpenMeasurement={onOpenMeasurement}
        />
      );
    }
    return signature ? (
      <SignatureCard signature={signature} width={width - 2 * margin} />
    ) : (
      <AuthorAnalysisCard authorAnalysis={authorAnalysis} isProvisional={results.system.isProvisional} />
    );
  };
  return (
    <FlatList
      testID="conclusionList"
      data={items}
      renderItem={renderItem}
      initialNumToRender={4}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.list, {paddingHorizontal: margin, paddingBottom: bottomPadding + spacing.large}]}
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.small},
  // Cancels the gap after a header that is empty; notices bring a margin of their own.
  header: {marginBottom: -spacing.small},
});
